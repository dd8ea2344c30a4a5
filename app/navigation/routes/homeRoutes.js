import HomeScreen from "../../screens/home/HomeScreen";

export default [{ name: "Home", component: HomeScreen, isDrawerItem: true }];
