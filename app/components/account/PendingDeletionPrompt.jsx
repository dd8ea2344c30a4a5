import { useTranslation } from "react-i18next";

import { useDeletionCancellation, useDeletionStatus } from "../../hooks/account/useAccountDeletion";
import { useCurrentUser } from "../../hooks/auth/useCurrentUser";
import { useSignOut } from "../../hooks/auth/useSignOut";
import { formatDate } from "../../utils/dates";
import { Button, EmptyState, ErrorNotice, ModalLayer, Notice, Screen } from "../ui";

const CancellationOffer = () => {
  const { t } = useTranslation();
  const { data: status } = useDeletionStatus();
  const cancellation = useDeletionCancellation();
  const signOut = useSignOut();
  const balanceBlocker = status?.blockers.find(({ type }) => type === "balance");

  const footer = (
    <>
      <ErrorNotice error={cancellation.error} />
      <Button
        title={t("account.deletion.pending.keep")}
        isLoading={cancellation.isPending}
        onPress={() => cancellation.mutate()}
      />
      <Button variant="secondary" title={t("account.deletion.pending.signOut")} onPress={signOut} />
    </>
  );

  return (
    <ModalLayer onClose={signOut}>
      <Screen leading="none" isScrollable footer={footer}>
        {balanceBlocker && <Notice tone="warning" message={t("account.deletion.pending.balance", balanceBlocker)} />}
        <EmptyState
          illustration="hourglass"
          title={
            status?.dueAt && !balanceBlocker
              ? t("account.deletion.pending.titleWithDate", { date: formatDate(status.dueAt) })
              : t("account.deletion.pending.title")
          }
          message={t("account.deletion.pending.message")}
        />
      </Screen>
    </ModalLayer>
  );
};

/** Covers the app while the signed-in user's deletion request is pending. */
const PendingDeletionPrompt = () => (useCurrentUser().data?.deletionRequestedAt ? <CancellationOffer /> : null);

export default PendingDeletionPrompt;
