import { StyleSheet, View } from "react-native";

import { colors, radii, spacing, TOUCH_TARGET } from "../../constants/theme";
import { Icon, Text, Touchable } from "../ui";

const MARKER_COLUMN_WIDTH = 20;

const Connector = ({ isVisible }) => <View style={[styles.connector, isVisible && styles.visibleConnector]} />;

const StopRow = ({ stop, isPickup, maxTitleLines }) => {
  const { title, subtitle, label, isPlaceholder, onPress } = stop;
  const Container = onPress ? Touchable : View;

  return (
    <Container {...(onPress ? { onPress, label } : { accessible: true })} style={styles.row}>
      <View style={styles.markerColumn}>
        <Connector isVisible={!isPickup} />
        <Icon name={isPickup ? "radio-button-on" : "location"} size={18} color={isPickup ? "success" : "brand"} />
        <Connector isVisible={isPickup} />
      </View>
      <View style={[styles.texts, isPickup && styles.divider]}>
        <Text
          variant={isPlaceholder ? "body" : "bodyStrong"}
          color={isPlaceholder ? "textSecondary" : "text"}
          numberOfLines={maxTitleLines}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
    </Container>
  );
};

/** Two stops joined by a line. A stop is `{title, subtitle?, isPlaceholder?, onPress?, label?}`. */
const RouteStops = ({ pickup, dropoff, maxTitleLines = 2 }) => (
  <View>
    <StopRow isPickup stop={pickup} maxTitleLines={maxTitleLines} />
    <StopRow stop={dropoff} maxTitleLines={maxTitleLines} />
  </View>
);

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, flexDirection: "row", gap: spacing.md },
  markerColumn: { width: MARKER_COLUMN_WIDTH, alignItems: "center", gap: 2 },
  connector: { flex: 1, width: 2, borderRadius: radii.full },
  visibleConnector: { backgroundColor: colors.handle },
  texts: { flex: 1, justifyContent: "center", paddingVertical: spacing.sm },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.border },
});

export default RouteStops;
