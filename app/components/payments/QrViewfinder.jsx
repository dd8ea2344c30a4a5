import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { colors, radii, spacing } from "../../constants/theme";
import { useServices } from "../../hooks/useServices";
import { IconButton, Text } from "../ui";

const CORNERS_PATH = "M2 22V12Q2 2 12 2H22 M78 2H88Q98 2 98 12V22 M98 78V88Q98 98 88 98H78 M22 98H12Q2 98 2 88V78";

const QrViewfinder = ({ isPending, onScan }) => {
  const { t } = useTranslation();
  const { QrScanner } = useServices().camera;
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);

  return (
    <View style={styles.viewfinder}>
      {isFocused && <QrScanner isTorchOn={isTorchOn} onScan={onScan} style={StyleSheet.absoluteFill} />}
      <View style={styles.frame}>
        <Svg aria-hidden width="100%" height="100%" viewBox="0 0 100 100">
          <Path d={CORNERS_PATH} fill="none" stroke={colors.accent} strokeWidth={2} strokeLinecap="round" />
        </Svg>
        {isPending && (
          <ActivityIndicator
            aria-label={t("common.loading")}
            size="large"
            color={colors.textInverse}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <View style={styles.controls}>
        <Text variant="label" color="textInverse" style={styles.instruction}>
          {t(isPending ? "payments.qr.reading" : "payments.qr.instruction")}
        </Text>
        <IconButton
          variant="floating"
          icon={isTorchOn ? "flash" : "flash-off"}
          label={t(isTorchOn ? "payments.qr.torchOff" : "payments.qr.torchOn")}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    overflow: "hidden",
    marginHorizontal: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.banner,
  },
  frame: { flex: 1, minHeight: 0, marginHorizontal: "16%", marginVertical: spacing.lg, pointerEvents: "none" },
  controls: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md,
    paddingLeft: spacing.xl,
    backgroundColor: colors.scrim,
  },
  instruction: { flex: 1 },
});

export default QrViewfinder;
