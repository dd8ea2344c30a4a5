import { useMemo } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedProps, useDerivedValue } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import { projectLocation, toScreenPoint } from "../camera";

const AnimatedPath = Animated.createAnimatedComponent(Path);

const RouteStroke = ({ pathData, stroke }) => {
  const animatedProps = useAnimatedProps(() => ({ d: pathData.get() }));
  return (
    <AnimatedPath
      testID="map-route"
      animatedProps={animatedProps}
      fill="none"
      stroke={stroke.color}
      strokeWidth={stroke.width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
};

/** Projects the route to the screen on every frame, so that its strokes keep their width at any zoom. */
const TileRoute = ({ route, camera, viewport }) => {
  const worldPoints = useMemo(() => route.locations.map(projectLocation), [route.locations]);
  const pathData = useDerivedValue(() => {
    const currentCamera = camera.get();
    const coordinates = worldPoints.map((worldPoint) => {
      const { x, y } = toScreenPoint(worldPoint, currentCamera, viewport);
      return `${x.toFixed(1)} ${y.toFixed(1)}`;
    });
    return `M${coordinates.join("L")}`;
  });

  return (
    <Svg width={viewport.width} height={viewport.height} style={styles.overlay}>
      {route.strokes.map((stroke) => (
        <RouteStroke key={stroke.color} pathData={pathData} stroke={stroke} />
      ))}
    </Svg>
  );
};

const styles = StyleSheet.create({
  overlay: { position: "absolute", pointerEvents: "none" },
});

export default TileRoute;
