import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../constants/theme";
import { Icon, Text, Touchable } from "../ui";

/** Looks like a search field and opens the address search. `children` appear at its end. */
const DestinationField = ({ onPress, children }) => {
  const { t } = useTranslation();

  return (
    <View style={styles.field}>
      <Touchable label={t("ride.whereTo")} onPress={onPress} style={styles.searchButton}>
        <Icon name="search" color="brand" />
        <Text color="textSecondary" numberOfLines={1} style={styles.placeholder}>
          {t("ride.whereTo")}
        </Text>
      </Touchable>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: spacing.xs + 1,
    borderWidth: 1,
    borderColor: colors.brand,
    borderRadius: radii.full,
  },
  searchButton: {
    flex: 1,
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: spacing.lg,
  },
  placeholder: { flex: 1 },
});

export default DestinationField;
