import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import IconButton from "./IconButton";

const BackButton = ({ isFloating = false, onPress }) => {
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
    />
  );
};

export default BackButton;
