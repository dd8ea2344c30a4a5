import { useTranslation } from "react-i18next";
import { FlatList, ScrollView, StyleSheet } from "react-native";

import { radii, spacing } from "../../constants/theme";
import { useMessages } from "../../hooks/chat/useMessages";
import { EmptyState, QueryView, Skeleton, StaleDataNotice } from "../ui";
import MessageBubble from "./MessageBubble";

const SKELETON_HEIGHT = 56;

export const MessageSkeleton = () => (
  <>
    <Skeleton width="60%" height={SKELETON_HEIGHT} radius={radii.xl} />
    <Skeleton width="45%" height={SKELETON_HEIGHT} radius={radii.xl} style={styles.ownSkeleton} />
    <Skeleton width="70%" height={SKELETON_HEIGHT} radius={radii.xl} />
  </>
);

const MessageList = ({ order, otherName, outbox, isOpen }) => {
  const { t } = useTranslation();
  const query = useMessages(order.id);
  const ownId = order.role === "driver" ? order.driverId : order.userId;
  const messages = [...outbox.messages, ...(query.data ?? [])];

  if (messages.length === 0) {
    const hint = isOpen ? t("chat.emptyHint") : undefined;
    return (
      <ScrollView contentContainerStyle={styles.content}>
        <QueryView query={query} skeleton={<MessageSkeleton />}>
          {() => <EmptyState illustration="chat" title={t("chat.empty")} message={hint} />}
        </QueryView>
      </ScrollView>
    );
  }

  const renderMessage = ({ item }) => {
    const isOwn = !item.id || item.senderId === ownId;
    return (
      <MessageBubble
        message={item}
        isOwn={isOwn}
        senderName={isOwn ? t("chat.you") : otherName}
        onResend={isOpen ? outbox.resendMessage : undefined}
      />
    );
  };

  return (
    <>
      <StaleDataNotice query={query} style={styles.notice} />
      <FlatList
        inverted
        data={messages}
        keyExtractor={(message) => message.id ?? message.clientId}
        renderItem={renderMessage}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.lg },
  notice: { marginHorizontal: spacing.lg, marginTop: spacing.sm },
  ownSkeleton: { alignSelf: "flex-end" },
});

export default MessageList;
