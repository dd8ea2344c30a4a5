import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { useCameraPermission } from "../../hooks/payments/useCameraPermission";
import { useQrScanner } from "../../hooks/payments/useQrScanner";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { useIsOffline } from "../../hooks/useIsOffline";
import { Button, EmptyState, Notice, PermissionNotice, Screen } from "../ui";
import PaymentNotice from "./PaymentNotice";
import QrViewfinder from "./QrViewfinder";

const ScanActions = ({ scanner, hasCamera }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const getErrorMessage = useErrorMessage();

  return (
    <>
      {scanner.error && (
        <Notice
          tone="error"
          message={getErrorMessage(scanner.error)}
          actionTitle={hasCamera ? t("payments.qr.scanAgain") : undefined}
          onActionPress={scanner.scanAgain}
        />
      )}
      <View style={styles.actions}>
        <Button
          variant="secondary"
          icon="image-outline"
          title={t("payments.qr.gallery")}
          isLoading={scanner.isPending && !hasCamera}
          isDisabled={isOffline}
          onPress={scanner.scanGalleryImage}
          style={styles.action}
        />
        <Button
          variant="secondary"
          icon="qr-code-outline"
          title={t("payments.qr.own.title")}
          onPress={() => navigation.navigate("OwnQr")}
          style={styles.action}
        />
      </View>
    </>
  );
};

const QrScanStep = ({ payment, onPayable }) => {
  const { t } = useTranslation();
  const scanner = useQrScanner({ onPayable });
  const { status, requestPermission } = useCameraPermission();
  const hasCamera = status === "granted";

  const footer = (
    <>
      <PaymentNotice payment={payment} />
      <ScanActions scanner={scanner} hasCamera={hasCamera} />
    </>
  );

  return (
    <Screen isScrollable={!hasCamera} title={t("wallet.qrPay")} footer={footer} style={styles.content}>
      {hasCamera && <QrViewfinder isPending={scanner.isPending} onScan={scanner.scanFrame} />}
      {status === "undetermined" && (
        <EmptyState
          illustration="camera"
          title={t("payments.qr.permission.title")}
          message={t("payments.qr.permission.message")}
          actionTitle={t("payments.qr.permission.allow")}
          onActionPress={requestPermission}
        />
      )}
      {status === "denied" && (
        <PermissionNotice
          illustration="camera"
          title={t("payments.qr.permission.deniedTitle")}
          message={t("payments.qr.permission.deniedMessage")}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { justifyContent: "center" },
  actions: { flexDirection: "row", gap: spacing.md },
  action: { flex: 1, paddingHorizontal: spacing.sm },
});

export default QrScanStep;
