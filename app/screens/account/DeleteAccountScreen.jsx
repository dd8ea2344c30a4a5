import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import DataExportRow from "../../components/account/DataExportRow";
import DeletionBlockerCard from "../../components/account/DeletionBlockerCard";
import DeletionEffects from "../../components/account/DeletionEffects";
import { BlockSkeleton, Button, Notice, QueryView, Screen, SectionHeader, SwitchRow } from "../../components/ui";
import { colors, radii, spacing } from "../../constants/theme";
import { useDeletionRequest, useDeletionStatus } from "../../hooks/account/useAccountDeletion";
import { useIsOffline } from "../../hooks/useIsOffline";

const DeleteAccountScreen = () => {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const statusQuery = useDeletionStatus();
  const { confirmRequest, isPending } = useDeletionRequest();
  // An amount rather than a flag, so that consent does not carry over to a changed balance.
  const [acceptedAmount, setAcceptedAmount] = useState(0);
  const status = statusQuery.data;
  const isForfeitAccepted = status?.forfeitAmount === 0 || status?.forfeitAmount === acceptedAmount;
  const hasBlockers = status?.blockers.length > 0;

  const footer = (
    <>
      {status?.forfeitAmount > 0 && !hasBlockers && (
        <SwitchRow
          title={t("account.deletion.forfeit.title", { amount: status.forfeitAmount })}
          subtitle={t("account.deletion.forfeit.hint")}
          value={isForfeitAccepted}
          onValueChange={(isOn) => setAcceptedAmount(isOn ? status.forfeitAmount : 0)}
          style={styles.forfeit}
        />
      )}
      <Button
        variant="danger"
        title={t("account.deletion.submit")}
        isLoading={isPending}
        isDisabled={isOffline || hasBlockers || !isForfeitAccepted}
        onPress={() => confirmRequest(status)}
      />
    </>
  );

  return (
    <Screen title={t("account.deletion.title")} isScrollable onRefresh={statusQuery.refetch} footer={footer}>
      <QueryView query={statusQuery} skeleton={<BlockSkeleton blockHeights={[64, 240, 64]} />}>
        {({ blockers, gracePeriodDays }) => (
          <>
            {hasBlockers ? (
              <SectionHeader title={t("account.deletion.blockers.title")} />
            ) : (
              <Notice tone="warning" message={t("account.deletion.warning")} />
            )}
            {blockers.map((blocker) => (
              <DeletionBlockerCard key={`${blocker.type}:${blocker.refId}`} blocker={blocker} />
            ))}
            <DeletionEffects gracePeriodDays={gracePeriodDays} />
            <DataExportRow />
          </>
        )}
      </QueryView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  forfeit: { paddingHorizontal: spacing.lg, borderRadius: radii.lg, backgroundColor: colors.pendingFill },
});

export default DeleteAccountScreen;
