import { use, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from "react-native";

import { colors, spacing } from "../../constants/theme";
import { useTileSource } from "../../hooks/map/useTileSource";
import { Button, Text } from "../ui";
import MapContent from "./MapContent";
import { MapInsetsContext } from "./MapInsetsContext";

const MapPlaceholder = ({ query }) => {
  const { t } = useTranslation();
  const { top, bottom } = use(MapInsetsContext);

  return (
    <View style={[styles.placeholder, { paddingTop: top, paddingBottom: bottom }]}>
      {query.isFetching && <ActivityIndicator color={colors.brand} />}
      <Text variant="label" color="textSecondary">
        {t(query.isFetching ? "map.loading" : "map.loadFailed")}
      </Text>
      {!query.isFetching && <Button variant="link" title={t("common.retry")} onPress={() => query.refetch()} />}
    </View>
  );
};

/**
 * Fills its parent and keeps its content in view. All props are optional.
 *
 * @param {object} props
 * @param {string} props.polyline The encoded route.
 * @param {{type: "pickup" | "parcel" | "restaurant" | "dropoff", location: object}[]} props.markers One per type.
 * @param {{positionKey: string, vehicle: string, isStale: boolean}} props.driver Read from the driver position store.
 * @param {object[]} props.focusPoints The locations to fit, in place of the route and the markers.
 * @param {{type: string, onMoveStart: Function, onMoveEnd: Function, onRecenter: Function}} props.centerPin
 *   A pin under which the map moves; `onMoveEnd` receives its `{lat, lng}`.
 * @param {boolean} props.isInteractive False for a preview without gestures.
 */
const Map = ({ style, ...contentProps }) => {
  const tileSourceQuery = useTileSource();
  const windowSize = useWindowDimensions();
  const [viewport, setViewport] = useState({ width: windowSize.width, height: windowSize.height });

  const handleLayout = ({ nativeEvent }) => {
    const { width, height } = nativeEvent.layout;
    // A screen that is covered by another can report an empty layout.
    if (width > 0 && height > 0 && (width !== viewport.width || height !== viewport.height)) {
      setViewport({ width, height });
    }
  };

  return (
    <View testID="map" onLayout={handleLayout} style={[styles.map, style]}>
      {tileSourceQuery.data ? (
        <MapContent {...contentProps} tileSource={tileSourceQuery.data} viewport={viewport} />
      ) : (
        <MapPlaceholder query={tileSourceQuery} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  map: { flex: 1, overflow: "hidden", backgroundColor: colors.mapLand },
  placeholder: { flex: 1, alignItems: "center", justifyContent: "center", gap: spacing.sm },
});

export default Map;
