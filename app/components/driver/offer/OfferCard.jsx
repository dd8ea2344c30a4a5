import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, radii, shadows, spacing } from "../../../constants/theme";
import { useOfferAnswers } from "../../../hooks/driver/useOffer";
import { useDriverModeStore } from "../../../stores/driverModeStore";
import { formatRupiah } from "../../../utils/money";
import { AmountText, Button, CountdownRing, ErrorNotice, SlideInView, Text } from "../../ui";
import CashNotice from "../CashNotice";
import OfferBadges from "./OfferBadges";
import OfferStops from "./OfferStops";

const storeCardHeight = ({ nativeEvent }) =>
  useDriverModeStore.setState({ offerCardHeight: Math.round(nativeEvent.layout.height) });

const OfferCard = ({ offer, remainingSeconds }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { acceptance, declineOpenOffer } = useOfferAnswers(offer.id);

  return (
    <SlideInView
      offsetY={320}
      testID="offer-card"
      onLayout={storeCardHeight}
      style={[styles.card, { paddingBottom: insets.bottom + spacing.lg }]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <OfferBadges offer={offer} />
        <View style={[styles.row, styles.fareRow]}>
          <View style={styles.summary}>
            <AmountText role="heading" aria-label={t("driver.offer.title", { fare: offer.fare })}>
              {formatRupiah(offer.fare)}
            </AmountText>
            <Text color="textSecondary">{t("driver.offer.earning", { earning: offer.earning })}</Text>
          </View>
          <CountdownRing remainingSeconds={remainingSeconds} totalSeconds={offer.timeoutSeconds} />
        </View>
        <OfferStops offer={offer} />
        <CashNotice cashToAdvance={offer.cashToAdvance} cashToCollect={offer.cashToCollect} />
      </ScrollView>
      <ErrorNotice error={acceptance.error} />
      <View style={styles.row}>
        <Button
          variant="secondary"
          title={t("driver.offer.decline")}
          isDisabled={acceptance.isPending}
          onPress={declineOpenOffer}
          style={styles.decline}
        />
        <Button
          title={t("driver.offer.accept")}
          isLoading={acceptance.isPending}
          onPress={() => acceptance.mutate()}
          style={styles.accept}
        />
      </View>
    </SlideInView>
  );
};

const styles = StyleSheet.create({
  card: {
    flexShrink: 1,
    gap: spacing.lg,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.page,
    ...shadows.floating,
  },
  content: { gap: spacing.md },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  fareRow: { marginTop: -spacing.sm },
  summary: { flex: 1, gap: 2 },
  decline: { flexGrow: 1 },
  accept: { flexGrow: 3 },
});

export default OfferCard;
