import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "../../constants/theme";
import { setJobOutcome, useDriverModeStore } from "../../stores/driverModeStore";
import { Card, IconButton, ListRow } from "../ui";

/** Says how the last job ended, until it is dismissed or the next job starts. */
const JobOutcomeCard = () => {
  const { t } = useTranslation();
  const outcome = useDriverModeStore((state) => state.jobOutcome);
  if (!outcome) return null;

  const isCompleted = outcome.type === "completed";
  return (
    <Card aria-live="polite" style={styles.card}>
      <ListRow
        illustration={isCompleted ? "celebration" : "receipt"}
        tone={isCompleted ? "success" : "pending"}
        title={t(`driver.outcomes.${outcome.type}.title`)}
        subtitle={t(`driver.outcomes.${outcome.type}.message`, { earning: outcome.earning })}
        subtitleColor={isCompleted ? "success" : undefined}
        trailing={<IconButton icon="close" label={t("common.close")} onPress={() => setJobOutcome(null)} />}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: 0, paddingRight: spacing.xs },
});

export default JobOutcomeCard;
