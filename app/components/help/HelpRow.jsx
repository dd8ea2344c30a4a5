import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListRow } from "../ui";

const HelpRow = (rowProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      icon="help-buoy"
      title={t("help.title")}
      subtitle={t("help.hint")}
      onPress={() => navigation.navigate("Help")}
      {...rowProps}
    />
  );
};

export default HelpRow;
