import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import ReceiptActions from "../../components/receipts/ReceiptActions";
import ShareableView from "../../components/receipts/ShareableView";
import { Avatar, BlockSkeleton, Card, QueryView, Screen, Text } from "../../components/ui";
import { colors, spacing } from "../../constants/theme";
import { useCurrentUser } from "../../hooks/auth/useCurrentUser";
import { useOwnQrCode } from "../../hooks/payments/useOwnQrCode";

const MAX_CODE_SIZE = 248;

const OwnQrScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const name = useCurrentUser().data?.name;
  const codeQuery = useOwnQrCode();
  const cardRef = useRef(null);
  const codeSize = Math.min(MAX_CODE_SIZE, width * 0.64, height * 0.32);

  const footer = codeQuery.data && <ReceiptActions receiptRef={cardRef} onDone={() => navigation.goBack()} />;

  return (
    <Screen isScrollable isGrouped title={t("payments.qr.own.title")} footer={footer}>
      <QueryView query={codeQuery} skeleton={<BlockSkeleton blockHeights={[codeSize + 200]} />}>
        {({ payload }) => (
          <ShareableView ref={cardRef}>
            <Card variant="plain" style={styles.card}>
              <Avatar name={name} size={56} />
              <Text variant="subtitle" align="center" numberOfLines={2}>
                {name}
              </Text>
              <View accessible role="img" aria-label={t("payments.qr.own.label")} style={styles.code}>
                <QRCode value={payload} size={codeSize} color={colors.text} backgroundColor={colors.page} />
              </View>
              <Text variant="label" weight="regular" color="textSecondary" align="center">
                {t("payments.qr.own.message")}
              </Text>
            </Card>
          </ShareableView>
        )}
      </QueryView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: spacing.sm, marginTop: spacing.md, padding: spacing.xl },
  code: { paddingVertical: spacing.md },
});

export default OwnQrScreen;
