import { StyleSheet, useWindowDimensions, View } from "react-native";

import { spacing } from "../../constants/theme";
import { IconBox, Text } from "../ui";

// On a shorter screen the illustration would push the field behind the keyboard.
const MIN_ILLUSTRATED_HEIGHT = 740;

const StepHeading = ({ illustration, title, children }) => {
  const isTall = useWindowDimensions().height >= MIN_ILLUSTRATED_HEIGHT;

  return (
    <View style={styles.heading}>
      {isTall && illustration && <IconBox illustration={illustration} size={88} isRound style={styles.illustration} />}
      <Text role="heading" aria-live="polite" variant={isTall ? "heading" : "title"} align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {children}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  heading: { alignItems: "center", gap: spacing.xs, paddingBottom: spacing.xs },
  illustration: { marginVertical: spacing.md },
});

export default StepHeading;
