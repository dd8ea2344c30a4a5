import { DrawerActions, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import IconButton from "./IconButton";

const MenuButton = ({ isFloating = false }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <IconButton
      icon="menu"
      size={isFloating ? 24 : 28}
      label={t("common.openMenu")}
      variant={isFloating ? "floating" : "plain"}
      color={isFloating ? "text" : "brand"}
      onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
    />
  );
};

export default MenuButton;
