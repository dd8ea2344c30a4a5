import { StyleSheet, View } from "react-native";

import { colors, radii } from "../../constants/theme";
import { getWatchedFraction } from "../../utils/watchProgress";

const WatchedBar = ({ episode }) => (
  <View style={styles.track}>
    <View style={[styles.fill, { width: `${getWatchedFraction(episode) * 100}%` }]} />
  </View>
);

const styles = StyleSheet.create({
  track: { height: 4, overflow: "hidden", borderRadius: radii.full, backgroundColor: colors.border },
  fill: { height: "100%", backgroundColor: colors.brand },
});

export default WatchedBar;
