import { useNavigation } from "@react-navigation/native";

import { createAddressRequest } from "../../stores/addressRequestStore";

/**
 * Returns `pickAddress({purpose, initialLocation})`, which opens the address search and resolves to the chosen
 * `{text, lat, lng}`, or to null if the user goes back. `purpose` is "pickup", "dropoff", "delivery" or "saved".
 */
export const usePickAddress = () => {
  const navigation = useNavigation();
  return ({ purpose, initialLocation }) => {
    const request = createAddressRequest();
    navigation.navigate("AddressSearch", { purpose, initialLocation });
    return request;
  };
};
