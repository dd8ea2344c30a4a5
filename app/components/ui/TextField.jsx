import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../constants/theme";
import FieldMessage from "./FieldMessage";
import Icon from "./Icon";
import Input from "./Input";
import Text from "./Text";

const renderAffix = (affix) =>
  typeof affix === "string" ? (
    <Text variant="subtitle" color="textSecondary">
      {affix}
    </Text>
  ) : (
    affix
  );

const TextField = ({ label, error, hint, icon, prefix, suffix, onFocus, onBlur, style, inputStyle, ...inputProps }) => {
  const [isFocused, setIsFocused] = useState(false);

  const handleFocus = (event) => {
    setIsFocused(true);
    onFocus?.(event);
  };

  const handleBlur = (event) => {
    setIsFocused(false);
    onBlur?.(event);
  };

  return (
    <View style={[styles.field, style]}>
      {label ? (
        <Text variant="label" weight="semibold">
          {label}
        </Text>
      ) : null}
      <View style={[styles.frame, isFocused && styles.focusedFrame, error && styles.invalidFrame]}>
        {icon && <Icon name={icon} color="textSecondary" />}
        {renderAffix(prefix)}
        <Input
          aria-label={label}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[inputProps.multiline && styles.multilineInput, inputStyle]}
          {...inputProps}
        />
        {renderAffix(suffix)}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  frame: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.md,
    backgroundColor: colors.fill,
  },
  focusedFrame: { borderColor: colors.brand, backgroundColor: colors.page },
  invalidFrame: { borderColor: colors.error },
  multilineInput: { minHeight: 88, textAlignVertical: "top" },
});

export default TextField;
