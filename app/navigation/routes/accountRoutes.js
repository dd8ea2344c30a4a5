import AccountScreen from "../../screens/account/AccountScreen";
import EditProfileScreen from "../../screens/account/EditProfileScreen";

export default [
  { name: "Account", component: AccountScreen, isDrawerItem: true },
  { name: "EditProfile", component: EditProfileScreen },
];
