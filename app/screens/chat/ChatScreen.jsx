import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import MessageComposer from "../../components/chat/MessageComposer";
import MessageList, { MessageSkeleton } from "../../components/chat/MessageList";
import { Notice, PlaceholderScreen, Screen, Text } from "../../components/ui";
import { colors, spacing } from "../../constants/theme";
import { useMarkMessagesRead } from "../../hooks/chat/useMarkMessagesRead";
import { useOutbox } from "../../hooks/chat/useOutbox";
import { useOrder } from "../../hooks/orders/useOrder";
import { hasActiveJob } from "../../utils/orders";

const describeOtherParty = ({ role, customerName, driver, pickup }) => {
  if (role === "driver") return { name: customerName, details: pickup.text };
  return driver ? { name: driver.name, details: `${driver.plate} · ${driver.vehicleModel}` } : {};
};

const ChatScreen = ({ route }) => {
  const { t } = useTranslation();
  const { orderId } = route.params;
  const orderQuery = useOrder(orderId);
  const outbox = useOutbox(orderId);
  useMarkMessagesRead(orderId);

  const order = orderQuery.data;
  if (!order) return <PlaceholderScreen title={t("chat.title")} query={orderQuery} skeleton={<MessageSkeleton />} />;

  const isOpen = hasActiveJob(order);
  const { name = t("chat.driver"), details } = describeOtherParty(order);
  const footer = isOpen ? (
    <MessageComposer order={order} onSend={outbox.sendText} />
  ) : (
    <Notice icon="lock-closed" message={t("errors.chat_closed")} />
  );

  return (
    <Screen title={name} updatedAt={orderQuery.dataUpdatedAt} footer={footer}>
      {details && (
        <Text variant="caption" color="textSecondary" align="center" numberOfLines={1} style={styles.details}>
          {details}
        </Text>
      )}
      <View style={styles.messages}>
        <MessageList order={order} otherName={name} outbox={outbox} isOpen={isOpen} />
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  details: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  messages: { flex: 1, backgroundColor: colors.pageGrouped },
});

export default ChatScreen;
