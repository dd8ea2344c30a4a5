import { useState } from "react";
import { useTranslation } from "react-i18next";

import EarningsSummary from "../../components/driver/earnings/EarningsSummary";
import JobEarningRow from "../../components/driver/earnings/JobEarningRow";
import JobEarningSheet from "../../components/driver/earnings/JobEarningSheet";
import { EmptyState, QueryList, Screen } from "../../components/ui";
import { useEarnings, useJobEarnings } from "../../hooks/driver/useEarnings";
import { navigateToDrawer } from "../../navigation/navigationRef";
import { formatDayLabel } from "../../utils/dates";

const EarningsScreen = () => {
  const { t } = useTranslation();
  const summaryQuery = useEarnings();
  const jobsQuery = useJobEarnings();
  const [selectedJob, setSelectedJob] = useState(null);

  const emptyState = (
    <EmptyState
      illustration="moneyBag"
      title={t("driver.earnings.emptyTitle")}
      message={t("driver.earnings.emptyMessage")}
      actionTitle={t("driver.earnings.emptyAction")}
      onActionPress={() => navigateToDrawer("DriverMode")}
    />
  );

  return (
    <Screen title={t("driver.earnings.title")}>
      <QueryList
        query={jobsQuery}
        header={<EarningsSummary query={summaryQuery} showsFailure={!jobsQuery.isError} />}
        emptyState={emptyState}
        keyExtractor={(job) => job.orderId}
        getGroupTitle={(job) => formatDayLabel(job.createdAt)}
        renderItem={({ item }) => <JobEarningRow job={item} onPress={() => setSelectedJob(item)} />}
        onRefresh={() => Promise.all([summaryQuery.refetch(), jobsQuery.refetch()])}
      />
      {selectedJob && <JobEarningSheet job={selectedJob} onClose={() => setSelectedJob(null)} />}
    </Screen>
  );
};

export default EarningsScreen;
