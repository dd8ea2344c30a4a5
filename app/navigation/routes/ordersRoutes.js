import OrderDetailScreen from "../../screens/orders/OrderDetailScreen";
import OrderListScreen from "../../screens/orders/OrderListScreen";

export default [
  { name: "Orders", component: OrderListScreen, isDrawerItem: true },
  { name: "OrderDetail", component: OrderDetailScreen },
];
