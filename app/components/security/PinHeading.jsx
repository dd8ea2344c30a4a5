import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import StepHeading from "../auth/StepHeading";
import { CenteredMessage } from "../ui";

/** The heading of a PIN step. `isCompact` leaves out the illustration, for a sheet. */
const PinHeading = ({ illustration = "lock", title, message, isCompact }) =>
  isCompact ? (
    <View style={styles.heading}>
      <CenteredMessage title={title} message={message} aria-live="polite" />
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
