import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "../../constants/theme";
import { formatDayLabel } from "../../utils/dates";
import MessageBubble from "../chat/MessageBubble";
import { Notice, Text } from "../ui";
import SubjectCard from "./SubjectCard";

const TicketConversation = ({ ticket }) => {
  const { t } = useTranslation();
  const dayLabels = ticket.messages.map(({ createdAt }) => formatDayLabel(createdAt));

  return (
    <>
      <SubjectCard subject={ticket} variant="plain" />
      {ticket.messages.map(({ id, text, isFromOperator, refundAmount, createdAt }, index) => (
        <Fragment key={id}>
          {dayLabels[index] !== dayLabels[index - 1] && (
            <Text variant="caption" color="textSecondary" align="center">
              {dayLabels[index]}
            </Text>
          )}
          {isFromOperator && (
            <Text aria-hidden variant="caption" weight="semibold" color="brandText" style={styles.sender}>
              {t("help.team")}
            </Text>
          )}
          <MessageBubble
            message={{ id, text, sentAt: createdAt }}
            isOwn={!isFromOperator}
            senderName={t(isFromOperator ? "help.team" : "help.you")}
          />
          {refundAmount > 0 && <Notice tone="success" title={t("help.refunded", { amount: refundAmount })} />}
        </Fragment>
      ))}
      {ticket.status === "open" && <Notice icon="time" message={t("help.waiting")} />}
      {ticket.status === "closed" && <Notice icon="checkmark-circle" message={t("help.closed")} />}
    </>
  );
};

const styles = StyleSheet.create({
  sender: { marginLeft: spacing.lg, marginBottom: -spacing.sm },
});

export default TicketConversation;
