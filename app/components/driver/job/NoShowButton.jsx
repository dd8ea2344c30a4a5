import { useTranslation } from "react-i18next";

import { useNoShowReport } from "../../../hooks/driver/useJobActions";
import { useRemainingSeconds } from "../../../hooks/useRemainingSeconds";
import { confirmAction } from "../../../stores/dialogStore";
import { formatCountdown } from "../../../utils/units";
import { Button, ErrorNotice, Text } from "../../ui";

const NoShowButton = ({ order, allowedAtMs }) => {
  const { t } = useTranslation();
  const report = useNoShowReport(order.id);
  const remainingSeconds = useRemainingSeconds(allowedAtMs);
  const title = t("driver.noShow.action");

  const handlePress = async () => {
    const message = t("driver.noShow.message");
    if (await confirmAction({ title, message, confirmTitle: t("driver.noShow.confirm"), isDestructive: true })) {
      report.mutate();
    }
  };

  if (remainingSeconds > 0) {
    return (
      <Text variant="caption" color="textSecondary" align="center">
        {t("driver.noShow.countdown", { time: formatCountdown(remainingSeconds) })}
      </Text>
    );
  }
  return (
    <>
      <ErrorNotice error={report.error} />
      <Button variant="secondary" title={title} isLoading={report.isPending} onPress={handlePress} />
    </>
  );
};

export default NoShowButton;
