import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../constants/theme";
import { formatTime } from "../../utils/dates";
import { Button, Icon, Text } from "../ui";

const DELIVERY_ICONS = { sending: "time-outline", failed: "alert-circle", sent: "checkmark", read: "checkmark-done" };
const DETAIL_COLORS = { failed: "error", sent: "textInverse", read: "textInverse" };

const getDeliveryStatus = ({ id, isFailed, readAt }) => {
  if (!id) return isFailed ? "failed" : "sending";
  return readAt ? "read" : "sent";
};

/** `message` is a stored message or one from the outbox. Without `onResend` a failed one offers no retry. */
const MessageBubble = ({ message, isOwn, senderName, onResend }) => {
  const { t } = useTranslation();
  const status = isOwn ? getDeliveryStatus(message) : null;
  const statusText = status && t(`chat.delivery.${status}`);
  const time = formatTime(message.sentAt);
  const isConfirmedOwn = isOwn && Boolean(message.id);
  const detailColor = DETAIL_COLORS[status] ?? "textSecondary";

  return (
    <View style={isOwn ? styles.ownRow : styles.otherRow}>
      <View
        accessible
        aria-label={[`${senderName}: ${message.text}`, time, statusText].filter(Boolean).join(", ")}
        style={[styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble, isConfirmedOwn && styles.confirmedBubble]}
      >
        <Text selectable color={isConfirmedOwn ? "textInverse" : "text"}>
          {message.text}
        </Text>
        <View style={styles.details}>
          <Text variant="caption" color={detailColor}>
            {message.id ? time : statusText}
          </Text>
          {status && <Icon name={DELIVERY_ICONS[status]} size={15} color={detailColor} />}
        </View>
      </View>
      {message.isFailed && onResend && (
        <Button variant="link" icon="refresh" title={t("chat.resend")} onPress={() => onResend(message)} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  ownRow: { alignItems: "flex-end" },
  otherRow: { alignItems: "flex-start" },
  bubble: { maxWidth: "80%", paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, borderRadius: radii.xl },
  ownBubble: { borderBottomRightRadius: spacing.xs, backgroundColor: colors.brandFill },
  confirmedBubble: { backgroundColor: colors.brandText },
  otherBubble: { borderBottomLeftRadius: spacing.xs, backgroundColor: colors.page },
  details: { flexDirection: "row", alignItems: "center", alignSelf: "flex-end", gap: spacing.xs },
});

export default MessageBubble;
