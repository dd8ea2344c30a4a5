import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../constants/theme";
import { ChipRow, Input } from "../ui";
import SendButton from "./SendButton";

const MAX_MESSAGE_LENGTH = 500;
const QUICK_REPLIES = {
  customer: {
    ride: ["atPickup", "waitPlease", "whereAreYou", "thanks"],
    food: ["asOrdered", "leaveAtLobby", "whereAreYou", "thanks"],
    courier: ["parcelReady", "leaveAtLobby", "whereAreYou", "thanks"],
  },
  driver: {
    ride: ["onMyWay", "arrived", "traffic", "thanks"],
    food: ["foodCooking", "onMyWay", "arrived", "traffic", "thanks"],
    courier: ["onMyWay", "arrived", "traffic", "thanks"],
  },
};

const MessageComposer = ({ order, onSend }) => {
  const { t } = useTranslation();
  const [draft, setDraft] = useState("");
  const text = draft.trim();
  const quickReplies = QUICK_REPLIES[order.role][order.kind]
    .map((key) => t(`chat.quickReplies.${key}`))
    .map((reply) => ({ value: reply, label: reply }));

  const sendDraft = () => {
    if (!text) return;
    onSend(text);
    setDraft("");
  };

  return (
    <>
      <ChipRow options={quickReplies} onChange={onSend} />
      <View style={styles.row}>
        <Input
          aria-label={t("chat.placeholder")}
          placeholder={t("chat.placeholder")}
          value={draft}
          onChangeText={setDraft}
          onSubmitEditing={sendDraft}
          submitBehavior="submit"
          enterKeyHint="send"
          maxLength={MAX_MESSAGE_LENGTH}
          style={styles.input}
        />
        <SendButton label={t("chat.send")} isDisabled={!text} onPress={sendDraft} />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  input: {
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.full,
    backgroundColor: colors.fill,
  },
});

export default MessageComposer;
