import AccountScreen from "../../screens/account/AccountScreen";
import DeleteAccountScreen from "../../screens/account/DeleteAccountScreen";
import EditProfileScreen from "../../screens/account/EditProfileScreen";

export default [
  { name: "Account", component: AccountScreen, isDrawerItem: true },
  { name: "EditProfile", component: EditProfileScreen },
  { name: "DeleteAccount", component: DeleteAccountScreen },
];
