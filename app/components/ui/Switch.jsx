import { Switch as NativeSwitch } from "react-native";

import { colors } from "../../constants/theme";

// Unlike View and Text, the native Switch does not convert `aria-label`.
const Switch = ({ label, color = "brand", isDisabled = false, ...switchProps }) => (
  <NativeSwitch
    accessible
    accessibilityLabel={label}
    disabled={isDisabled}
    trackColor={{ false: colors.inputBorder, true: colors[color] }}
    thumbColor={colors.page}
    activeThumbColor={colors.page}
    {...switchProps}
  />
);

export default Switch;
