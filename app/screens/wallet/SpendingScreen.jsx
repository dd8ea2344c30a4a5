import { useState } from "react";
import { useTranslation } from "react-i18next";

import MonthPager from "../../components/spending/MonthPager";
import SpendingBreakdown from "../../components/spending/SpendingBreakdown";
import { BlockSkeleton, EmptyState, QueryView, Screen } from "../../components/ui";
import { useSpendingSummary } from "../../hooks/wallet/useSpendingSummary";
import { navigateToDrawer } from "../../navigation/navigationRef";

const SpendingScreen = () => {
  const { t } = useTranslation();
  const [month, setMonth] = useState();
  const spendingQuery = useSpendingSummary(month);

  return (
    <Screen title={t("spending.title")} isScrollable isGrouped onRefresh={spendingQuery.refetch}>
      <MonthPager month={month} {...spendingQuery.data} onChange={setMonth} />
      <QueryView query={spendingQuery} skeleton={<BlockSkeleton blockHeights={[136, 240]} />}>
        {(summary) =>
          summary.services.length > 0 ? (
            <SpendingBreakdown summary={summary} />
          ) : (
            <EmptyState
              illustration="chart"
              title={t("spending.none")}
              message={t("spending.emptyMessage")}
              actionTitle={t("spending.seePromos")}
              onActionPress={() => navigateToDrawer("Promos")}
            />
          )
        }
      </QueryView>
    </Screen>
  );
};

export default SpendingScreen;
