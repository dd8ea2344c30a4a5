import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../constants/theme";
import { useUnreadMessages } from "../../hooks/chat/useMessages";
import { getFirstName } from "../../utils/orders";
import { Icon, Text, Touchable } from "../ui";

/** Opens the order's chat with the other party, called `name`, and counts their unread messages. */
const ChatEntryRow = ({ orderId, name }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadMessages = useUnreadMessages(orderId);
  const count = unreadMessages.length;
  const title = t("chat.open", { name: getFirstName(name) });

  return (
    <Touchable
      label={count > 0 ? `${title}, ${t("chat.unreadCount", { count })}` : title}
      onPress={() => navigation.navigate("Chat", { orderId })}
      style={styles.row}
    >
      <Icon name="chatbubble-ellipses" color="brand" />
      <Text color={count > 0 ? "text" : "textSecondary"} numberOfLines={1} style={styles.title}>
        {count > 0 ? unreadMessages[0].text : title}
      </Text>
      {count > 0 && (
        <View style={styles.badge}>
          <Text variant="caption" weight="bold" color="textInverse" align="center">
            {count}
          </Text>
        </View>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.fillStrong,
  },
  title: { flex: 1 },
  badge: {
    minWidth: 22,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.full,
    backgroundColor: colors.brandText,
  },
});

export default ChatEntryRow;
