import AddressPinScreen from "../../screens/places/AddressPinScreen";
import AddressSearchScreen from "../../screens/places/AddressSearchScreen";
import SavedAddressesScreen from "../../screens/places/SavedAddressesScreen";

export default [
  { name: "AddressSearch", component: AddressSearchScreen },
  { name: "AddressPin", component: AddressPinScreen },
  { name: "SavedAddresses", component: SavedAddressesScreen },
];
