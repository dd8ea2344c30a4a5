import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

/** Once the menu has loaded, puts a past order's `repeatItems` in `cart` and opens Checkout. */
export const useRepeatOrder = ({ repeatItems, isMenuLoaded, cart }) => {
  const navigation = useNavigation();

  const repeatOrder = useEffectEvent(async () => {
    navigation.setParams({ repeatItems: undefined });
    if (await cart.restoreOrderItems(repeatItems)) navigation.navigate("Checkout");
  });

  useEffect(() => {
    if (repeatItems && isMenuLoaded) repeatOrder();
  }, [repeatItems, isMenuLoaded]);
};
