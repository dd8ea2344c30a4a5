import { useEffect } from "react";

import { chooseDeliveryAddress, useCartStore } from "../../stores/cartStore";
import { useCurrentLocation } from "../places/useCurrentLocation";
import { usePickAddress } from "../places/usePickAddress";

/** `address` is the one that the user chose, or else the current location, or else the last one used. */
export const useDeliveryAddress = () => {
  const pickAddress = usePickAddress();
  const storedAddress = useCartStore((cart) => cart.address);
  const isChosen = useCartStore((cart) => cart.isAddressChosen);
  const { location, isLoading, isDenied, failedLookup } = useCurrentLocation({ isEnabled: !isChosen });
  const address = location ?? (isLoading ? null : storedAddress);

  useEffect(() => {
    if (location) useCartStore.setState({ address: location });
  }, [location]);

  const chooseAddress = async () => {
    const chosenAddress = await pickAddress({ purpose: "delivery", initialLocation: address ?? undefined });
    if (chosenAddress) chooseDeliveryAddress(chosenAddress);
  };

  return { address, isLocating: isLoading, isLocationDenied: isDenied, failedLookup, chooseAddress };
};
