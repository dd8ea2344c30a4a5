import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { colors } from "../../constants/theme";
import { Icon } from "../ui";

export const PIN_SIZE = { width: 36, height: 44 };
export const PIN_ANCHOR = { x: 0.5, y: 1 };
const PIN_OUTLINE = "M18 42.5 6.5 29.5A16.3 16.3 0 1 1 29.5 29.5Z";

const PIN_STYLES = {
  pickup: { icon: "person", color: colors.success },
  parcel: { icon: "cube", color: colors.success },
  restaurant: { icon: "restaurant", color: colors.success },
  dropoff: { icon: "flag", color: colors.brand },
};

const MapPin = ({ type }) => {
  const { t } = useTranslation();
  const { icon, color } = PIN_STYLES[type];

  return (
    <View accessible role="img" aria-label={t(`map.markers.${type}`)} style={PIN_SIZE}>
      <Svg {...PIN_SIZE}>
        <Path d={PIN_OUTLINE} fill={color} stroke={colors.page} strokeWidth={2.5} strokeLinejoin="round" />
      </Svg>
      <View style={styles.icon}>
        <Icon name={icon} size={16} color="textInverse" />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  icon: {
    position: "absolute",
    width: PIN_SIZE.width,
    height: PIN_SIZE.width,
    alignItems: "center",
    justifyContent: "center",
  },
});

export default MapPin;
