import { StyleSheet } from "react-native";

import { colors } from "../../constants/theme";
import { IconButton } from "../ui";

const SendButton = ({ label, isDisabled, onPress }) => (
  <IconButton
    icon="send"
    size={18}
    label={label}
    color="textInverse"
    isDisabled={isDisabled}
    onPress={onPress}
    style={isDisabled ? styles.disabled : styles.enabled}
  />
);

const styles = StyleSheet.create({
  enabled: { backgroundColor: colors.brand },
  disabled: { backgroundColor: colors.inputBorder },
});

export default SendButton;
