import { StyleSheet } from "react-native";

import { colors, radii, spacing } from "../../constants/theme";
import { Icon, Text, Touchable } from "../ui";

const DrawerItem = ({ icon, title, color = "text", isSelected = false, onPress }) => (
  <Touchable
    label={title}
    aria-selected={isSelected}
    onPress={onPress}
    style={[styles.item, isSelected && styles.selected]}
  >
    <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={isSelected ? "brand" : color} />
    <Text weight={isSelected ? "semibold" : "medium"} color={isSelected ? "brandText" : color} style={styles.title}>
      {title}
    </Text>
  </Touchable>
);

const styles = StyleSheet.create({
  item: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
  },
  selected: { backgroundColor: colors.brandFill },
  title: { flex: 1 },
});

export default DrawerItem;
