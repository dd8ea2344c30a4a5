import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { navigateToDrawer } from "../../navigation/navigationRef";
import { Card, ListRow, SectionHeader } from "../ui";

const HelpTopics = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getTexts = (topic) => ({ title: t(`help.topics.${topic}`), subtitle: t(`help.topics.${topic}Hint`) });

  return (
    <View style={styles.section}>
      <SectionHeader title={t("help.topics.title")} />
      <Card variant="plain" style={styles.card}>
        <ListRow hasDivider icon="receipt" onPress={() => navigateToDrawer("Orders")} {...getTexts("order")} />
        <ListRow hasDivider icon="wallet" onPress={() => navigateToDrawer("Wallet")} {...getTexts("transaction")} />
        <ListRow icon="person" onPress={() => navigation.navigate("ReportProblem")} {...getTexts("account")} />
      </Card>
      <SectionHeader title={t("help.reports")} />
    </View>
  );
};

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  card: { marginBottom: spacing.sm, paddingVertical: spacing.xs },
});

export default HelpTopics;
