import { LinearGradient } from "expo-linear-gradient";

import { gradients } from "../../constants/theme";

const Gradient = ({ name = "brand", ...viewProps }) => (
  <LinearGradient colors={gradients[name]} start={{ x: 0, y: 0.5 }} end={{ x: 1, y: 0.5 }} {...viewProps} />
);

export default Gradient;
