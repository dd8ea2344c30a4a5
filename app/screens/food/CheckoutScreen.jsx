import { useTranslation } from "react-i18next";

import FoodCheckoutForm from "../../components/food/FoodCheckoutForm";
import { EmptyState, Screen } from "../../components/ui";
import { useCartStore } from "../../stores/cartStore";

const CheckoutScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const restaurantId = useCartStore((cart) => cart.restaurant?.id);
  if (restaurantId) return <FoodCheckoutForm key={restaurantId} />;

  return (
    <Screen isScrollable title={t("food.checkout.title")}>
      <EmptyState
        illustration="cart"
        title={t("food.cart.emptyTitle")}
        message={t("food.cart.emptyMessage")}
        actionTitle={t("food.findRestaurants")}
        onActionPress={() => navigation.popTo("RestaurantList")}
      />
    </Screen>
  );
};

export default CheckoutScreen;
