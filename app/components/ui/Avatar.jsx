import { StyleSheet, View } from "react-native";

import { colors, radii } from "../../constants/theme";
import Icon from "./Icon";
import Text from "./Text";

const getInitials = (name) =>
  name
    .split(/\s+/)
    .filter(Boolean)
    .slice(0, 2)
    .map((word) => [...word][0].toUpperCase())
    .join("");

const Avatar = ({ name, size = 48 }) => (
  <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
    {name ? (
      <Text
        weight="bold"
        color="brandText"
        allowFontScaling={false}
        style={{ fontSize: size / 3, lineHeight: size / 2 }}
      >
        {getInitials(name)}
      </Text>
    ) : (
      <Icon name="person" size={size / 2} color="brandText" />
    )}
  </View>
);

const styles = StyleSheet.create({
  avatar: {
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: colors.brand,
    borderRadius: radii.full,
    backgroundColor: colors.brandFill,
  },
});

export default Avatar;
