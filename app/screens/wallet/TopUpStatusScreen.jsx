import { useTranslation } from "react-i18next";

import { BlockSkeleton, Button, Notice, QueryView, Screen } from "../../components/ui";
import TopupReceipt from "../../components/wallet/TopupReceipt";
import TopupSteps from "../../components/wallet/TopupSteps";
import { useTopup } from "../../hooks/wallet/useTopup";

const getTopupState = (topup) => (topup?.isExpired ? "expired" : topup?.status);

const TopUpStatusScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { query, isPolling, restartPolling } = useTopup(route.params.topupId);
  const state = getTopupState(query.data);

  const retryButton = (
    <Button
      title={t("wallet.topUp.again")}
      onPress={() => navigation.replace("TopUp", { amount: query.data.amount })}
    />
  );
  const footersByState = {
    pending: <Button variant="surface" title={t("wallet.topUp.later")} onPress={() => navigation.goBack()} />,
    success: <Button title={t("common.done")} onPress={() => navigation.goBack()} />,
    failed: retryButton,
    expired: retryButton,
  };
  const pollingNotice = isPolling ? (
    <Notice icon="sync" message={t("wallet.topUp.pending.message")} />
  ) : (
    <Notice
      tone="warning"
      message={t("wallet.topUp.pending.stillPending")}
      actionTitle={t("wallet.topUp.checkAgain")}
      onActionPress={restartPolling}
    />
  );

  return (
    <Screen isScrollable isGrouped title={t("common.topUp")} onRefresh={query.refetch} footer={footersByState[state]}>
      <QueryView query={query} skeleton={<BlockSkeleton blockHeights={[420, 180]} />}>
        {(topup) => (
          <>
            <TopupReceipt topup={topup} state={state}>
              {state === "pending" && pollingNotice}
            </TopupReceipt>
            {state === "pending" && <TopupSteps topup={topup} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
};

export default TopUpStatusScreen;
