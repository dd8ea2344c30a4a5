import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { chooseDeliveryAddress, setCartPromoCode } from "../../stores/cartStore";

/** Once the menu has loaded, puts a past order's `repeatItems` in `cart` and opens Checkout for `repeatAddress`. */
export const useRepeatOrder = ({ repeatItems, repeatAddress, repeatPromoCode, isMenuLoaded, cart }) => {
  const navigation = useNavigation();

  const repeatOrder = useEffectEvent(async () => {
    navigation.setParams({ repeatItems: undefined });
    if (!(await cart.restoreOrderItems(repeatItems))) return;
    if (repeatAddress) chooseDeliveryAddress(repeatAddress);
    if (repeatPromoCode) setCartPromoCode(repeatPromoCode);
    navigation.navigate("Checkout");
  });

  useEffect(() => {
    if (repeatItems && isMenuLoaded) repeatOrder();
  }, [repeatItems, isMenuLoaded]);
};
