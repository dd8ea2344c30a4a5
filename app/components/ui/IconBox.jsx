import { StyleSheet, View } from "react-native";

import { colors, radii, tones } from "../../constants/theme";
import Icon from "./Icon";
import Illustration from "./Illustration";

const IconBox = ({ icon, illustration, tone = "brand", size = 44, isRound = false, style }) => {
  const { background, foreground } = tones[tone];
  const boxStyle = {
    width: size,
    height: size,
    borderRadius: isRound ? radii.full : radii.md,
    backgroundColor: colors[background],
  };

  return (
    <View style={[styles.box, boxStyle, style]}>
      {illustration ? (
        <Illustration name={illustration} size={Math.min(Math.round(size * 0.64), 84)} />
      ) : (
        <Icon name={icon} size={Math.round(size * 0.48)} color={foreground} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  box: { alignItems: "center", justifyContent: "center" },
});

export default IconBox;
