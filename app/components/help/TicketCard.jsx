import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { formatDayLabel } from "../../utils/dates";
import { Card, ListRow, Text } from "../ui";
import { describeSubject } from "./describeSubject";
import TicketStatusBadge from "./TicketStatusBadge";

const TicketCard = ({ ticket }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { illustration, tone, title } = describeSubject(t, ticket);

  return (
    <Card
      variant="plain"
      onPress={() => navigation.navigate("HelpTicket", { ticketId: ticket.id })}
      style={styles.card}
    >
      <View style={styles.heading}>
        <TicketStatusBadge status={ticket.hasUnreadReply ? "unread" : ticket.status} />
        <Text variant="caption" color="textSecondary">
          {formatDayLabel(ticket.updatedAt)}
        </Text>
      </View>
      <ListRow
        hasChevron
        illustration={illustration}
        tone={tone}
        title={t(`help.reasons.${ticket.reason}`)}
        subtitle={title}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  heading: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "space-between" },
});

export default TicketCard;
