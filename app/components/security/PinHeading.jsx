import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import StepHeading from "../auth/StepHeading";
import { Text } from "../ui";

/** The heading of a PIN step. `isCompact` leaves out the illustration, for a sheet. */
const PinHeading = ({ illustration = "lock", title, message, isCompact }) =>
  isCompact ? (
    <View style={styles.heading}>
      <Text role="heading" aria-live="polite" variant="title" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      ) : null}
    </View>
  ) : (
    <StepHeading illustration={illustration} title={title}>
      {message}
    </StepHeading>
  );

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
});

export default PinHeading;
