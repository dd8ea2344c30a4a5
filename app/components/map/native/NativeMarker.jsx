import { useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { Marker } from "react-native-maps";

import { toCoordinate } from "./region";

const NativeMarker = ({ location, size, anchor, glideDurationMs = 0, children }) => {
  const markerRef = useRef(null);
  // Changing the `coordinate` prop would interrupt the native animation, so a gliding marker keeps its first one.
  const [initialLocation] = useState(location);
  const { lat, lng } = location;
  const hasMoved = location !== initialLocation;

  useEffect(() => {
    if (glideDurationMs > 0 && hasMoved) {
      markerRef.current.animateMarkerToCoordinate(toCoordinate({ lat, lng }), glideDurationMs);
    }
  }, [lat, lng, hasMoved, glideDurationMs]);

  return (
    <Marker
      ref={markerRef}
      coordinate={toCoordinate(glideDurationMs > 0 ? initialLocation : location)}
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
