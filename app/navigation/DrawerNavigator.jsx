import { createDrawerNavigator } from "@react-navigation/drawer";
import { useTranslation } from "react-i18next";

import DrawerContent from "../components/navigation/DrawerContent";
import { drawerRoutes } from "./routes";

const Drawer = createDrawerNavigator();

const SCREEN_OPTIONS = {
  headerShown: false,
  drawerType: "front",
  swipeEnabled: false,
  drawerStyle: { width: "78%", borderTopRightRadius: 0, borderBottomRightRadius: 0 },
};

const renderDrawerContent = (props) => <DrawerContent {...props} />;

const DrawerNavigator = () => {
  const { t } = useTranslation();

  return (
    <Drawer.Navigator
      drawerContent={renderDrawerContent}
      screenOptions={{ ...SCREEN_OPTIONS, overlayAccessibilityLabel: t("auth.closeMenu") }}
    >
      {drawerRoutes.map(({ name, component, options }) => (
        <Drawer.Screen key={name} name={name} component={component} options={options} />
      ))}
    </Drawer.Navigator>
  );
};

export default DrawerNavigator;
