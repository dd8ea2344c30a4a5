import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { useSavedAddresses } from "../../hooks/places/useSavedAddresses";
import { useRecentPlacesStore } from "../../stores/recentPlacesStore";
import { copyLocation, toLocation } from "../../utils/places";
import { SectionHeader } from "../ui";
import PlaceRow from "./PlaceRow";
import SavedAddressRow from "./SavedAddressRow";

/** The saved addresses and the recent places, or `emptyState` if there are none. `onSelect` receives a location. */
const PlaceSuggestions = ({ hasSavedAddresses = true, emptyState = null, onSelect }) => {
  const { t } = useTranslation();
  const { data: savedAddresses = [] } = useSavedAddresses();
  const { places: recentPlaces, clearPlaces } = useRecentPlacesStore();
  const visibleAddresses = hasSavedAddresses ? savedAddresses : [];
  if (visibleAddresses.length === 0 && recentPlaces.length === 0) return emptyState;

  return (
    <View style={styles.sections}>
      {visibleAddresses.length > 0 && (
        <View>
          <SectionHeader isOverline title={t("places.saved.title")} />
          {visibleAddresses.map((address) => (
            <SavedAddressRow key={address.id} address={address} onPress={() => onSelect(copyLocation(address))} />
          ))}
        </View>
      )}
      {recentPlaces.length > 0 && (
        <View>
          <SectionHeader
            isOverline
            title={t("places.recent")}
            actionTitle={t("places.clearRecent")}
            onActionPress={clearPlaces}
          />
          {recentPlaces.map((place) => (
            <PlaceRow
              key={`${place.name}:${place.lat}:${place.lng}`}
              place={place}
              icon="time-outline"
              onPress={() => onSelect(toLocation(place))}
            />
          ))}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  sections: { gap: spacing.xl, paddingTop: spacing.sm },
});

export default PlaceSuggestions;
