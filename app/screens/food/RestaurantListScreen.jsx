import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import CartBar from "../../components/food/CartBar";
import CuisineChips from "../../components/food/CuisineChips";
import DeliveryAddressRow from "../../components/food/DeliveryAddressRow";
import MissingAddressState from "../../components/food/MissingAddressState";
import RestaurantCard from "../../components/food/RestaurantCard";
import RestaurantListSkeleton from "../../components/food/RestaurantListSkeleton";
import { EmptyState, Notice, QueryList, Screen, SearchField } from "../../components/ui";
import { spacing } from "../../constants/theme";
import { useDeliveryAddress } from "../../hooks/food/useDeliveryAddress";
import { useRestaurants } from "../../hooks/food/useRestaurants";
import { setCartPromoCode, useCartStore } from "../../stores/cartStore";

const NO_FILTERS = { searchText: "", cuisine: null };

const RestaurantListScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const cart = useCartStore();
  const delivery = useDeliveryAddress();
  const [filters, setFilters] = useState(NO_FILTERS);
  const restaurantsQuery = useRestaurants({ address: delivery.address, ...filters });
  const requestedPromoCode = route.params?.promoCode;

  useEffect(() => {
    if (requestedPromoCode) setCartPromoCode(requestedPromoCode);
  }, [requestedPromoCode]);

  if (!delivery.address && !delivery.isLocating) {
    return (
      <Screen isScrollable title={t("food.title")}>
        <MissingAddressState delivery={delivery} />
      </Screen>
    );
  }

  const header = (
    <View style={styles.header}>
      <DeliveryAddressRow delivery={delivery} maxLines={1} />
      <SearchField
        placeholder={t("food.search")}
        value={filters.searchText}
        onChangeText={(searchText) => setFilters({ ...filters, searchText })}
      />
      <CuisineChips value={filters.cuisine} onChange={(cuisine) => setFilters({ ...filters, cuisine })} />
      {cart.promoCode && (
        <Notice tone="success" icon="pricetag" message={t("food.promoSelected", { code: cart.promoCode })} />
      )}
    </View>
  );

  const emptyState =
    filters.searchText.trim() || filters.cuisine ? (
      <EmptyState
        title={t("food.noMatches.title")}
        message={t("food.noMatches.message")}
        actionTitle={t("food.noMatches.action")}
        onActionPress={() => setFilters(NO_FILTERS)}
      />
    ) : (
      <EmptyState
        illustration="map"
        title={t("food.noRestaurants.title")}
        message={t("food.noRestaurants.message")}
        actionTitle={t("checkout.changeAddress")}
        onActionPress={delivery.chooseAddress}
      />
    );

  return (
    <Screen
      title={t("food.title")}
      footer={cart.restaurant && <CartBar lines={cart.lines} restaurantName={cart.restaurant.name} />}
    >
      <QueryList
        query={restaurantsQuery}
        renderItem={({ item }) => (
          <RestaurantCard restaurant={item} onPress={() => navigation.navigate("Menu", { restaurantId: item.id })} />
        )}
        header={header}
        skeleton={<RestaurantListSkeleton />}
        emptyState={emptyState}
        keyboardDismissMode="on-drag"
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.lg },
});

export default RestaurantListScreen;
