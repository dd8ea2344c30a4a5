import Ionicons from "@expo/vector-icons/Ionicons";

import { colors } from "../../constants/theme";

const Icon = ({ name, size = 20, color = "text", style }) => (
  <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={style} />
);

export default Icon;
