import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import IconButton from "./IconButton";

const BackButton = ({ isFloating = false, onPress, style }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <IconButton
      icon="arrow-back"
      size={24}
      label={t("common.back")}
      variant={isFloating ? "floating" : "plain"}
      color={isFloating ? "text" : "brand"}
      onPress={onPress ?? (() => navigation.goBack())}
      style={style}
    />
  );
};

export default BackButton;
