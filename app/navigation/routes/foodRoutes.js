import CheckoutScreen from "../../screens/food/CheckoutScreen";
import MenuScreen from "../../screens/food/MenuScreen";
import RestaurantListScreen from "../../screens/food/RestaurantListScreen";

export default [
  { name: "RestaurantList", component: RestaurantListScreen },
  { name: "Menu", component: MenuScreen },
  { name: "Checkout", component: CheckoutScreen },
];
