import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { colors, spacing, TOUCH_TARGET } from "../../constants/theme";
import { useIsOffline } from "../../hooks/useIsOffline";
import SendButton from "../chat/SendButton";
import MessageField from "./MessageField";
import SubmissionNotice from "./SubmissionNotice";

const ReplyComposer = ({ reply }) => {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  return (
    <>
      <SubmissionNotice submission={reply.submission} />
      <View style={styles.row}>
        <MessageField
          form={reply}
          aria-label={t("help.reply")}
          placeholder={t("help.reply")}
          style={styles.field}
          inputStyle={styles.input}
        />
        {reply.submission.isPending ? (
          <ActivityIndicator aria-label={t("common.loading")} color={colors.brand} style={styles.spinner} />
        ) : (
          <SendButton label={t("help.send")} isDisabled={!reply.hasText || isOffline} onPress={reply.sendReply} />
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  field: { flex: 1 },
  input: { minHeight: TOUCH_TARGET, maxHeight: 120 },
  spinner: { width: TOUCH_TARGET },
});

export default ReplyComposer;
