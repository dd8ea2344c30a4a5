import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "../../constants/theme";
import { Card, ListRow } from "../ui";
import { describeSubject } from "./describeSubject";

const SubjectCard = ({ subject, variant }) => {
  const { t } = useTranslation();

  return (
    <Card variant={variant} style={styles.card}>
      <ListRow {...describeSubject(t, subject)} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
});

export default SubjectCard;
