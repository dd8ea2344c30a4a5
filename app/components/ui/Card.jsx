import { StyleSheet, View } from "react-native";

import { colors, radii, shadows, spacing } from "../../constants/theme";
import Touchable from "./Touchable";

const Card = ({ variant = "outlined", onPress, style, ...containerProps }) => {
  const cardStyle = [styles.card, styles[variant], style];

  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...containerProps} />
  ) : (
    <View style={cardStyle} {...containerProps} />
  );
};

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.xl, backgroundColor: colors.page },
  outlined: { borderWidth: 1, borderColor: colors.border },
  raised: shadows.card,
  filled: { backgroundColor: colors.fill },
});

export default Card;
