import { StyleSheet } from "react-native";

import { colors, radii, shadows, TOUCH_TARGET } from "../../constants/theme";
import Icon from "./Icon";
import Touchable from "./Touchable";

const IconButton = ({ icon, variant = "plain", color, size = 22, isDisabled, style, ...touchableProps }) => (
  <Touchable
    isDisabled={isDisabled}
    style={[styles.button, styles[variant], isDisabled && styles.disabled, style]}
    {...touchableProps}
  >
    <Icon name={icon} size={size} color={color ?? (variant === "tinted" ? "brandText" : "text")} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
  },
  floating: { backgroundColor: colors.page, ...shadows.floating },
  tinted: { backgroundColor: colors.brandFill },
  disabled: { opacity: 0.4 },
});

export default IconButton;
