import PromoListScreen from "../../screens/promos/PromoListScreen";

export default [{ name: "Promos", component: PromoListScreen, isDrawerItem: true }];
