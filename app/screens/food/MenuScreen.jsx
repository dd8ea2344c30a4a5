import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import CartBar from "../../components/food/CartBar";
import { COVER_HEIGHT } from "../../components/food/MenuHeader";
import MenuList from "../../components/food/MenuList";
import MenuTopBar, { TOP_BAR_HEIGHT } from "../../components/food/MenuTopBar";
import { ErrorState, Screen } from "../../components/ui";
import { useMenu } from "../../hooks/food/useMenu";
import { useRepeatOrder } from "../../hooks/food/useRepeatOrder";
import { useRestaurantCart } from "../../hooks/food/useRestaurantCart";
import { useIsOffline } from "../../hooks/useIsOffline";

const SOLID_BAR_SCROLL_OFFSET = COVER_HEIGHT - 2 * TOP_BAR_HEIGHT;

/** Params: `restaurantId`, and optionally `repeatItems`, `repeatAddress` and `repeatPromoCode` of a past order. */
const MenuScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { restaurantId, ...repeatParams } = route.params;
  const insets = useSafeAreaInsets();
  // The cover extends under the status bar unless the offline banner is between them.
  const topInset = useIsOffline() ? 0 : insets.top;
  const [isCoverHidden, setIsCoverHidden] = useState(false);
  const menuQuery = useMenu(restaurantId);
  const menu = menuQuery.data;
  const cart = useRestaurantCart(menu?.restaurant);
  useRepeatOrder({ ...repeatParams, isMenuLoaded: Boolean(menu), cart });

  if (!menu && menuQuery.isError) {
    return (
      <Screen isScrollable title={t("food.menu")}>
        <ErrorState error={menuQuery.error} onRetry={menuQuery.refetch} />
      </Screen>
    );
  }

  return (
    <Screen
      hasHeader={false}
      style={{ marginTop: -topInset }}
      footer={cart.lines.length > 0 && <CartBar lines={cart.lines} dishes={menu.items} />}
    >
      <MenuList
        menuQuery={menuQuery}
        cart={cart}
        topInset={topInset}
        onScroll={({ nativeEvent }) => setIsCoverHidden(nativeEvent.contentOffset.y > SOLID_BAR_SCROLL_OFFSET)}
        onFindRestaurants={() => navigation.popTo("RestaurantList")}
      />
      <MenuTopBar title={menu?.restaurant.name} isSolid={isCoverHidden} topInset={topInset} />
    </Screen>
  );
};

export default MenuScreen;
