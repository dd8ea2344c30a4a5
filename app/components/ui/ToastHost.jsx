import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, messageStyles, radii, shadows, spacing } from "../../constants/theme";
import { useIsTopLayer } from "../../stores/sheetStore";
import { dismissToast, useToastStore } from "../../stores/toastStore";
import IconBox from "./IconBox";
import SlideInView from "./SlideInView";
import Text from "./Text";
import Touchable from "./Touchable";

const TOAST_DURATION_MS = 3000;

const ToastHost = ({ sheetId }) => {
  const insets = useSafeAreaInsets();
  const isTopLayer = useIsTopLayer(sheetId);
  const toast = useToastStore((state) => (isTopLayer ? state.toasts[0] : undefined));

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(() => dismissToast(toast), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  if (!toast) return null;

  const handlePress = () => {
    dismissToast(toast);
    toast.onPress?.();
  };

  return (
    <SlideInView key={toast.message} offsetY={-80} style={[styles.position, { top: insets.top + spacing.sm }]}>
      <Touchable role="alert" onPress={handlePress} style={styles.toast}>
        <IconBox {...messageStyles[toast.tone]} size={36} isRound />
        <Text weight="medium" style={styles.message}>
          {toast.message}
        </Text>
      </Touchable>
    </SlideInView>
  );
};

const styles = StyleSheet.create({
  position: { position: "absolute", left: spacing.lg, right: spacing.lg },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.page,
    ...shadows.floating,
  },
  message: { flex: 1 },
});

export default ToastHost;
