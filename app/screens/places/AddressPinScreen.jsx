import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Map from "../../components/map/Map";
import PlaceRow from "../../components/places/PlaceRow";
import { Button, ErrorNotice, ListSkeleton, Screen, Text } from "../../components/ui";
import { spacing } from "../../constants/theme";
import { useTileSource } from "../../hooks/map/useTileSource";
import { useLocateUser } from "../../hooks/places/useLocateUser";
import { usePlaceAt } from "../../hooks/places/usePlaceAt";
import { resolveAddressRequest } from "../../stores/addressRequestStore";
import { useRecentPlacesStore } from "../../stores/recentPlacesStore";
import { toLocation } from "../../utils/places";

// The search screen, which opened this one, closes with it.
const CLOSED_SCREEN_COUNT = 2;

const PinAddress = ({ placeQuery }) => {
  if (placeQuery.data) return <PlaceRow place={placeQuery.data} tone="brand" value={undefined} hasDivider={false} />;
  if (placeQuery.error) return <ErrorNotice error={placeQuery.error} />;
  return <ListSkeleton rowCount={1} />;
};

const AddressPinScreen = ({ navigation, route }) => {
  const { purpose, initialLocation } = route.params;
  const { t } = useTranslation();
  const mapCenter = useTileSource().data?.center;
  const [locatedPoint, setLocatedPoint] = useState();
  const [draggedPoint, setDraggedPoint] = useState();
  const [isMoving, setIsMoving] = useState(false);
  const focusPoint = locatedPoint ?? initialLocation ?? mapCenter;
  const placeQuery = usePlaceAt(isMoving ? undefined : (draggedPoint ?? focusPoint));
  const addRecentPlace = useRecentPlacesStore((state) => state.addPlace);

  const finishPinMove = (point) => {
    setDraggedPoint(point);
    setIsMoving(false);
  };
  const { locateUser } = useLocateUser((place) => {
    // The map moves only when its focus point changes.
    if (place.lat === focusPoint.lat && place.lng === focusPoint.lng) return;
    setLocatedPoint(place);
    finishPinMove(undefined);
  });
  const centerPin = {
    type: purpose === "pickup" ? "pickup" : "dropoff",
    onMoveStart: () => setIsMoving(true),
    onMoveEnd: finishPinMove,
    onRecenter: () => {
      finishPinMove(undefined);
      locateUser();
    },
  };

  const handleConfirm = () => {
    if (!navigation.isFocused()) return;
    addRecentPlace(placeQuery.data);
    resolveAddressRequest(toLocation(placeQuery.data));
    navigation.pop(CLOSED_SCREEN_COUNT);
  };

  return (
    <Screen
      title={t(`places.titles.${purpose}`)}
      footer={<Button title={t("places.confirmPin")} isDisabled={!placeQuery.data} onPress={handleConfirm} />}
    >
      <Map focusPoints={focusPoint && [focusPoint]} centerPin={centerPin} />
      <Text variant="caption" color="textSecondary" style={styles.hint}>
        {t("places.pinHint")}
      </Text>
      <View aria-live="polite" style={styles.address}>
        <PinAddress placeQuery={placeQuery} />
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  address: { minHeight: 88, justifyContent: "center", paddingHorizontal: spacing.lg },
});

export default AddressPinScreen;
