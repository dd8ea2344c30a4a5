import { StyleSheet, View } from "react-native";

import { colors } from "../../constants/theme";

const Divider = ({ style }) => <View style={[styles.divider, style]} />;

const styles = StyleSheet.create({
  divider: { height: 1, alignSelf: "stretch", backgroundColor: colors.fillStrong },
});

export default Divider;
