import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";

/** Mounts `children` when the screen is first in front. A map sheet that mounts while covered opens collapsed. */
const MountOnFocus = ({ children }) => {
  const isFocused = useIsFocused();
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  if (isFocused && !hasBeenFocused) setHasBeenFocused(true);

  return hasBeenFocused ? children : null;
};

export default MountOnFocus;
