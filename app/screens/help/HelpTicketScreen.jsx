import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import ReplyComposer from "../../components/help/ReplyComposer";
import TicketConversation from "../../components/help/TicketConversation";
import { BlockSkeleton, QueryView, Screen } from "../../components/ui";
import useRefreshControl from "../../components/ui/useRefreshControl";
import { colors, spacing } from "../../constants/theme";
import { useTicketReply } from "../../hooks/help/useTicketReply";
import { useTicket } from "../../hooks/help/useTickets";
import { useDiscardConfirmation } from "../../hooks/useDiscardConfirmation";

const SKELETON_HEIGHTS = [76, 72, 72];

const HelpTicketScreen = ({ route }) => {
  const { t } = useTranslation();
  const query = useTicket(route.params.ticketId);
  const reply = useTicketReply(route.params.ticketId);
  const refreshControl = useRefreshControl(query.refetch);
  const scrollRef = useRef(null);
  useDiscardConfirmation(reply.hasText, "help.discard");

  const scrollToLatest = () => scrollRef.current?.scrollToEnd({ animated: false });

  return (
    <Screen
      title={t(query.data ? `help.reasons.${query.data.reason}` : "help.title")}
      footer={query.data && <ReplyComposer reply={reply} />}
    >
      <ScrollView
        ref={scrollRef}
        onContentSizeChange={scrollToLatest}
        onLayout={scrollToLatest}
        refreshControl={refreshControl}
        style={styles.conversation}
        contentContainerStyle={styles.content}
      >
        <QueryView query={query} skeleton={<BlockSkeleton blockHeights={SKELETON_HEIGHTS} />}>
          {(ticket) => <TicketConversation ticket={ticket} />}
        </QueryView>
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  conversation: { backgroundColor: colors.pageGrouped },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});

export default HelpTicketScreen;
