import Svg, { Path } from "react-native-svg";

import { colors } from "../../../constants/theme";

// Ionicons has no road arrows. Traffic keeps left, so a U-turn goes right and a roundabout runs clockwise.
const STRAIGHT_PATH = "M12 21V4M6 10l6-6 6 6";
const PATHS_BY_MANEUVER = {
  depart: STRAIGHT_PATH,
  straight: STRAIGHT_PATH,
  left: "M18 21v-8a4 4 0 0 0-4-4H4M9 4 4 9l5 5",
  right: "M6 21v-8a4 4 0 0 1 4-4h10M15 4l5 5-5 5",
  keepLeft: "M16 21v-7L7 5M7 12V5h7",
  keepRight: "M8 21v-7l9-9M17 12V5h-7",
  uturn: "M5 21V9a5.5 5.5 0 0 1 11 0v9M12 14l4 4 4-4",
  roundabout: "M9 21v-6a5 5 0 1 1 5-5h7M18 7l3 3-3 3",
  arrive: "M6 21V4h13l-3 4.5 3 4.5H6",
};

const ManeuverIcon = ({ maneuver, size, color }) => (
  <Svg width={size} height={size} viewBox="0 0 24 24">
    <Path
      d={PATHS_BY_MANEUVER[maneuver]}
      fill="none"
      stroke={colors[color]}
      strokeWidth={2.5}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  </Svg>
);

export default ManeuverIcon;
