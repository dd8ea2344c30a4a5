import { useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { Marker } from "react-native-maps";

import { toCoordinate } from "./region";

const NativeMarker = ({ location, size, anchor, animationDurationMs = 0, children }) => {
  const markerRef = useRef(null);
  // Changing the `coordinate` prop would interrupt the native animation, so an animated marker keeps its first one.
  const [initialLocation] = useState(location);
  const { lat, lng } = location;
  const hasMoved = location !== initialLocation;

  useEffect(() => {
    if (animationDurationMs > 0 && hasMoved) {
      markerRef.current.animateMarkerToCoordinate(toCoordinate({ lat, lng }), animationDurationMs);
    }
  }, [lat, lng, hasMoved, animationDurationMs]);

  return (
    <Marker
      ref={markerRef}
      coordinate={toCoordinate(animationDurationMs > 0 ? initialLocation : location)}
      anchor={anchor}
      centerOffset={{ x: (0.5 - anchor.x) * size.width, y: (0.5 - anchor.y) * size.height }}
    >
      <View style={size} collapsable={false}>
        {children}
      </View>
    </Marker>
  );
};

export default NativeMarker;
