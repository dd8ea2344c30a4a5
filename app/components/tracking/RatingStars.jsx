import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { triggerHaptic } from "../../utils/haptics";
import { Icon, Text, Touchable } from "../ui";

const SCORES = [1, 2, 3, 4, 5];

/** `value` is 0 until a star is chosen. Without `onChange` the rating is read-only. */
const RatingStars = ({ title, value, onChange }) => {
  const { t } = useTranslation();

  const handlePress = (score) => {
    triggerHaptic("selection");
    onChange(score);
  };

  return (
    <View>
      <Text role="heading" variant="subtitle" align="center">
        {title}
      </Text>
      <View role="radiogroup" aria-label={title} style={styles.row}>
        {SCORES.map((score) => (
          <Touchable
            key={score}
            role="radio"
            label={t("tracking.feedback.stars", { count: score })}
            aria-checked={score === value}
            isDisabled={!onChange}
            onPress={() => handlePress(score)}
            style={styles.star}
          >
            <Icon
              name={score <= value ? "star" : "star-outline"}
              size={38}
              color={score <= value ? "star" : "inputBorder"}
            />
          </Touchable>
        ))}
      </View>
      <Text variant="label" color="textSecondary" align="center">
        {t(`tracking.feedback.scores.${value}`)}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "center" },
  star: { padding: spacing.xs },
});

export default RatingStars;
