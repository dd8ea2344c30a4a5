import { Switch as NativeSwitch } from "react-native";

import { colors } from "../../constants/theme";

const Switch = ({ label, color = "brand", isDisabled = false, ...switchProps }) => (
  <NativeSwitch
    aria-label={label}
    disabled={isDisabled}
    trackColor={{ false: colors.inputBorder, true: colors[color] }}
    thumbColor={colors.page}
    activeThumbColor={colors.page}
    {...switchProps}
  />
);

export default Switch;
