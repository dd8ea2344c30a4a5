import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { colors } from "../../constants/theme";
import { useDataExport } from "../../hooks/account/useDataExport";
import { ListRow } from "../ui";

const DataExportRow = (rowProps) => {
  const { t } = useTranslation();
  const { mutate, isPending } = useDataExport();

  return (
    <ListRow
      icon="download"
      title={t("account.export.title")}
      subtitle={t(isPending ? "account.export.preparing" : "account.export.hint")}
      trailing={isPending && <ActivityIndicator aria-hidden color={colors.brand} />}
      aria-busy={isPending}
      onPress={() => mutate()}
      {...rowProps}
    />
  );
};

export default DataExportRow;
