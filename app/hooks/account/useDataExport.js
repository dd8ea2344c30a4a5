import dayjs from "dayjs";
import { useTranslation } from "react-i18next";

import { exportData } from "../../api/generated/operations";
import { showDialog } from "../../stores/dialogStore";
import { useErrorMessage } from "../useErrorMessage";
import { useServices } from "../useServices";
import { useSingleMutation } from "../useSingleMutation";

/** Downloads the user's data and opens the share sheet with it as a JSON file. */
export const useDataExport = () => {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const getErrorMessage = useErrorMessage();

  return useSingleMutation({
    mutationFn: async () => {
      const data = await exportData();
      await sharing.shareFile({
        fileName: `serba-data-${dayjs(data.exportedAt).format("YYYY-MM-DD")}.json`,
        mimeType: "application/json",
        content: JSON.stringify(data, null, 2),
        title: t("account.export.title"),
      });
    },
    onError: (error) =>
      showDialog({ tone: "error", title: t("account.export.failed"), message: getErrorMessage(error) }),
  });
};
