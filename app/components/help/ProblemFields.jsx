import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { ChipRow, FieldMessage, Notice, Text } from "../ui";
import MessageField from "./MessageField";
import SubjectCard from "./SubjectCard";

const ProblemFields = ({ subject, form, textRef }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reasons = subject.reasons.map((value) => ({ value, label: t(`help.reasons.${value}`) }));

  return (
    <>
      <SubjectCard subject={subject} variant="filled" />
      {subject.ticketId && (
        <Notice
          message={t("help.report.alreadyReported")}
          actionTitle={t("help.report.openTicket")}
          onActionPress={() => navigation.navigate("HelpTicket", { ticketId: subject.ticketId })}
        />
      )}
      <View style={styles.field}>
        <Text variant="label" weight="semibold">
          {t("help.report.reason")}
        </Text>
        <ChipRow isWrapped options={reasons} value={form.reason} onChange={form.setReason} />
        <FieldMessage error={form.errors.reason} />
      </View>
      <MessageField
        ref={textRef}
        form={form}
        label={t("help.report.text")}
        hint={t("help.report.textHint")}
        error={form.errors.text}
      />
    </>
  );
};

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});

export default ProblemFields;
