import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radii, spacing } from "../../../constants/theme";
import { formatWeekday } from "../../../utils/dates";
import { formatRupiah } from "../../../utils/money";
import OrderSection from "../../orders/OrderSection";
import { BarChart, ChipRow, ErrorState, Skeleton, StaleDataNotice } from "../../ui";
import DebtNotice from "../DebtNotice";
import EarningsBreakdown from "./EarningsBreakdown";
import EarningsTotalCard from "./EarningsTotalCard";

const PERIODS = ["today", "week"];

const toBar = ({ date, total, isToday }) => ({ label: formatWeekday(date), value: total, isHighlighted: isToday });

const SummaryContent = ({ earnings }) => {
  const { t } = useTranslation();
  const [period, setPeriod] = useState("today");
  const options = PERIODS.map((value) => ({ value, label: t(`driver.earnings.periods.${value}`) }));

  return (
    <>
      <ChipRow isWrapped options={options} value={period} onChange={setPeriod} />
      <EarningsTotalCard title={t(`driver.earnings.totals.${period}`)} totals={earnings[period]} />
      <DebtNotice debt={earnings} />
      {earnings[period].jobCount > 0 && <EarningsBreakdown totals={earnings[period]} />}
      {earnings.week.total > 0 && (
        <OrderSection title={t("driver.earnings.chart")} variant="outlined">
          <BarChart bars={earnings.days.map(toBar)} formatValue={formatRupiah} style={styles.chart} />
        </OrderSection>
      )}
    </>
  );
};

const SummarySkeleton = () => (
  <>
    <Skeleton width={200} height={40} radius={radii.full} />
    <Skeleton height={164} radius={radii.xl} />
  </>
);

/** `showsFailure` is false while the job list beneath shows the same failure. */
const EarningsSummary = ({ query, showsFailure }) => (
  <View style={styles.summary}>
    {query.data && <SummaryContent earnings={query.data} />}
    {query.isPending && <SummarySkeleton />}
    {showsFailure && query.isLoadingError && <ErrorState error={query.error} onRetry={query.refetch} />}
    {showsFailure && <StaleDataNotice query={query} />}
  </View>
);

const styles = StyleSheet.create({
  summary: { gap: spacing.lg, paddingBottom: spacing.sm },
  chart: { marginTop: spacing.md },
});

export default EarningsSummary;
