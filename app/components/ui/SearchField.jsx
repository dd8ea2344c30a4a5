import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../constants/theme";
import Icon from "./Icon";
import IconButton from "./IconButton";
import Input from "./Input";

const SearchField = ({ value, onChangeText, placeholder, label = placeholder, isLoading, ...inputProps }) => {
  const { t } = useTranslation();

  return (
    <View style={styles.frame}>
      {isLoading ? (
        <ActivityIndicator aria-label={t("common.loading")} color={colors.brand} />
      ) : (
        <Icon name="search" color="brand" />
      )}
      <Input
        role="searchbox"
        aria-label={label}
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        {...inputProps}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          size={20}
          color="inputBorder"
          label={t("common.clear")}
          onPress={() => onChangeText("")}
        />
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderColor: colors.brand,
    borderRadius: radii.full,
    backgroundColor: colors.page,
  },
});

export default SearchField;
