import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { colors, spacing } from "../../constants/theme";
import { usePickAddress } from "../../hooks/places/usePickAddress";
import { useSavedAddresses } from "../../hooks/places/useSavedAddresses";
import { useFrequentDestinations } from "../../hooks/ride/useFrequentDestinations";
import { getDistanceMeters } from "../../utils/geometry";
import { getAddressIcon, isHomeLabel, copyLocation } from "../../utils/places";
import { Chip } from "../ui";
import DestinationField from "./DestinationField";

const SAME_DESTINATION_METERS = 50;

/** Returns the saved addresses, home first, then the frequent destinations that are not among them. */
const listShortcuts = (savedAddresses, frequentDestinations) => [
  ...[...savedAddresses]
    .sort((first, second) => isHomeLabel(second.label) - isHomeLabel(first.label))
    .map((address) => ({ key: address.id, title: address.label, icon: getAddressIcon(address.label), address })),
  ...frequentDestinations
    .filter((address) => savedAddresses.every((saved) => getDistanceMeters(saved, address) > SAME_DESTINATION_METERS))
    .map((address) => ({ key: JSON.stringify(address), title: address.text, icon: "time-outline", address })),
];

const DestinationSearch = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pickAddress = usePickAddress();
  const { data: savedAddresses = [] } = useSavedAddresses();
  const { data: frequentDestinations = [] } = useFrequentDestinations();
  const shortcuts = listShortcuts(savedAddresses, frequentDestinations);
  const hasSavedAddress = savedAddresses.length > 0;
  const rowShortcuts = hasSavedAddress ? shortcuts.slice(1) : shortcuts;

  const openRide = (dropoff) => navigation.navigate("RideBooking", { dropoff: copyLocation(dropoff) });
  const searchDestination = async () => {
    const dropoff = await pickAddress({ purpose: "dropoff" });
    if (dropoff) openRide(dropoff);
  };
  const renderChip = ({ key, title, icon, address }, chipProps) => (
    <Chip
      key={key}
      icon={icon}
      label={title}
      aria-label={t("ride.rideTo", { destination: title })}
      numberOfLines={1}
      onPress={() => openRide(address)}
      {...chipProps}
    />
  );

  return (
    <View style={styles.search}>
      <DestinationField onPress={searchDestination}>
        {hasSavedAddress &&
          renderChip(shortcuts[0], { isSelected: true, "aria-selected": false, style: styles.fieldChip })}
      </DestinationField>
      {rowShortcuts.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.row}
          contentContainerStyle={styles.chips}
        >
          {rowShortcuts.map((shortcut) => renderChip(shortcut, { style: styles.rowChip }))}
        </ScrollView>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  search: { gap: spacing.sm },
  fieldChip: { maxWidth: "45%", paddingHorizontal: spacing.md, borderColor: colors.brandFill },
  row: { marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  rowChip: { maxWidth: 220 },
});

export default DestinationSearch;
