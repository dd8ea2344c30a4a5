import { useId } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";

import { colors, radii, shadows, spacing } from "../../constants/theme";
import { formatRupiah } from "../../utils/money";
import { AmountText, Gradient, Icon, Skeleton, Text, Touchable } from "../ui";
import WalletActions from "./WalletActions";

const HIGHLIGHT_SIZE = 150;

const CornerHighlight = () => {
  const gradientId = useId();

  return (
    <Svg aria-hidden width={HIGHLIGHT_SIZE} height={HIGHLIGHT_SIZE} style={styles.highlight}>
      <Defs>
        <RadialGradient id={gradientId} cx={HIGHLIGHT_SIZE} cy={0} r={HIGHLIGHT_SIZE} gradientUnits="userSpaceOnUse">
          <Stop offset="0" stopColor={colors.accent} stopOpacity={0.9} />
          <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width={HIGHLIGHT_SIZE} height={HIGHLIGHT_SIZE} fill={`url(#${gradientId})`} />
    </Svg>
  );
};

const Balance = ({ walletQuery }) => {
  const { t } = useTranslation();

  if (walletQuery.data) return <AmountText color="textInverse">{formatRupiah(walletQuery.data.balance)}</AmountText>;
  if (!walletQuery.isError) return <Skeleton width={170} height={28} color="page" />;
  return (
    <Text weight="bold" color="textInverse">
      {t("wallet.balanceFailed")}
    </Text>
  );
};

/** Pressing the balance calls `onPress`, or retries if the balance failed to load. */
const BalanceCard = ({ walletQuery, onPress }) => {
  const { t } = useTranslation();
  const hasFailed = walletQuery.isError && !walletQuery.data;
  const handlePress = hasFailed ? () => walletQuery.refetch() : onPress;
  const Summary = handlePress ? Touchable : View;
  const walletIcon = walletQuery.data?.status === "frozen" ? "lock-closed-outline" : "wallet-outline";

  return (
    <View style={styles.shadow}>
      <Gradient style={styles.card}>
        <CornerHighlight />
        <Summary accessible onPress={handlePress} style={styles.summary}>
          <View style={styles.texts}>
            <Text weight="bold" color="textInverse">
              {t("wallet.balance")}
            </Text>
            <View style={styles.balance}>
              <Balance walletQuery={walletQuery} />
            </View>
          </View>
          <Icon name={hasFailed ? "refresh" : walletIcon} size={44} color="textInverse" style={styles.icon} />
        </Summary>
        <WalletActions />
      </Gradient>
    </View>
  );
};

const styles = StyleSheet.create({
  shadow: { borderRadius: radii.xl, ...shadows.glow },
  card: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.xl, overflow: "hidden" },
  highlight: { position: "absolute", top: 0, right: 0 },
  summary: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xs,
  },
  texts: { flex: 1 },
  balance: { minHeight: 42, justifyContent: "center" },
  icon: { opacity: 0.65 },
});

export default BalanceCard;
