import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Linking, ScrollView, StyleSheet, View } from "react-native";

import PlaceRow from "../../components/places/PlaceRow";
import PlaceSuggestions from "../../components/places/PlaceSuggestions";
import { Chip, EmptyState, Notice, QueryList, Screen, SearchField } from "../../components/ui";
import { spacing } from "../../constants/theme";
import { useCurrentPosition } from "../../hooks/places/useCurrentPosition";
import { useLocateUser } from "../../hooks/places/useLocateUser";
import { useLocationPermission } from "../../hooks/places/useLocationPermission";
import { usePlaceSearch } from "../../hooks/places/usePlaceSearch";
import { resolveAddressRequest } from "../../stores/addressRequestStore";
import { useRecentPlacesStore } from "../../stores/recentPlacesStore";
import { toLocation } from "../../utils/places";

const AddressSearchScreen = ({ navigation, route }) => {
  const { purpose, initialLocation } = route.params;
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const { status } = useLocationPermission();
  const { position } = useCurrentPosition();
  const { searchQuery, isSearching } = usePlaceSearch(text, position ?? initialLocation);
  const addRecentPlace = useRecentPlacesStore((state) => state.addPlace);

  useEffect(() => navigation.addListener("beforeRemove", () => resolveAddressRequest(null)), [navigation]);

  const selectLocation = (location) => {
    // A second tap during the closing transition would otherwise also close the screen beneath.
    if (!navigation.isFocused()) return;
    resolveAddressRequest(location);
    navigation.goBack();
  };
  const selectResult = (place) => {
    addRecentPlace(place);
    selectLocation(toLocation(place));
  };
  const openMap = () => navigation.navigate("AddressPin", { purpose, initialLocation: initialLocation ?? position });
  const { locateUser, isLocating } = useLocateUser((place) => selectLocation(toLocation(place)));

  return (
    <Screen title={t(`places.titles.${purpose}`)}>
      <View style={styles.controls}>
        <SearchField
          autoFocus
          isLoading={isSearching && searchQuery.isPlaceholderData}
          value={text}
          onChangeText={setText}
          placeholder={t("places.searchPlaceholder")}
        />
        <View style={styles.shortcuts}>
          <Chip
            icon="locate"
            label={t(isLocating ? "places.locating" : "places.currentLocation")}
            isDisabled={isLocating}
            onPress={locateUser}
            style={styles.shortcut}
          />
          <Chip icon="map" label={t("places.chooseOnMap")} onPress={openMap} style={styles.shortcut} />
        </View>
      </View>
      {isSearching ? (
        <QueryList
          query={searchQuery}
          keyExtractor={({ name, lat, lng }) => `${name}:${lat}:${lng}`}
          keyboardDismissMode="on-drag"
          renderItem={({ item }) => <PlaceRow place={item} onPress={() => selectResult(item)} />}
          emptyState={<EmptyState title={t("places.noResults")} message={t("places.noResultsMessage")} />}
        />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.suggestions}>
          {status === "denied" && purpose !== "dropoff" && (
            <Notice
              message={t("places.permission.denied")}
              actionTitle={t("common.openSettings")}
              onActionPress={() => Linking.openSettings()}
            />
          )}
          <PlaceSuggestions
            hasSavedAddresses={purpose !== "saved"}
            onSelect={selectLocation}
            emptyState={<EmptyState illustration="map" title={t("places.intro")} message={t("places.introMessage")} />}
          />
        </ScrollView>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  shortcuts: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  shortcut: { flexGrow: 1, paddingHorizontal: spacing.sm },
  suggestions: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
});

export default AddressSearchScreen;
