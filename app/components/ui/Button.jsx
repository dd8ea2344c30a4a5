import { ActivityIndicator, StyleSheet, View } from "react-native";

import { colors, radii, shadows, spacing, TOUCH_TARGET } from "../../constants/theme";
import { formatRupiah } from "../../utils/money";
import Gradient from "./Gradient";
import Icon from "./Icon";
import PricedLabel from "./PricedLabel";
import Text from "./Text";
import Touchable from "./Touchable";

const LABEL_STYLES = {
  primary: { color: "textInverse", variant: "subtitle", weight: "bold" },
  secondary: { color: "banner", variant: "subtitle" },
  surface: { color: "banner", variant: "subtitle" },
  danger: { color: "error", variant: "subtitle" },
  small: { color: "brandText", variant: "label", weight: "semibold" },
  link: { color: "brandText", variant: "label", weight: "semibold" },
};

const Button = ({
  title,
  variant = "primary",
  price,
  icon,
  isLoading = false,
  isDisabled = false,
  style,
  ...touchableProps
}) => {
  const labelStyle = LABEL_STYLES[variant];
  const isPrimary = variant === "primary";
  const priceText = typeof price === "number" ? formatRupiah(price) : null;

  return (
    <Touchable
      label={priceText ? `${title}, ${priceText}` : title}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[styles.button, styles[variant], isDisabled ? styles.disabled : isPrimary && shadows.glow, style]}
      {...touchableProps}
    >
      {isPrimary && <Gradient style={styles.gradient} />}
      <View style={[styles.content, isLoading && styles.hidden]}>
        {icon && <Icon name={icon} size={18} color={labelStyle.color} />}
        {priceText ? (
          <PricedLabel title={title} priceText={priceText} {...labelStyle} />
        ) : (
          <Text {...labelStyle} align="center" style={styles.title}>
            {title}
          </Text>
        )}
      </View>
      {isLoading && <ActivityIndicator color={colors[labelStyle.color]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: 56,
    justifyContent: "center",
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  secondary: { backgroundColor: colors.fillStrong },
  surface: { backgroundColor: colors.page },
  danger: { backgroundColor: colors.fillStrong },
  small: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.brand,
    backgroundColor: colors.brandFill,
  },
  link: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, paddingHorizontal: 0 },
  disabled: { opacity: 0.45 },
  gradient: { position: "absolute", inset: 0, borderRadius: radii.full },
  content: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: spacing.sm },
  hidden: { opacity: 0 },
  title: { flexShrink: 1 },
});

export default Button;
