import { useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";

import ProblemFields from "../../components/help/ProblemFields";
import SubmissionNotice from "../../components/help/SubmissionNotice";
import { BlockSkeleton, Button, QueryView, Screen } from "../../components/ui";
import { useCurrentUser } from "../../hooks/auth/useCurrentUser";
import { useProblemForm } from "../../hooks/help/useProblemForm";
import { useSupportSubject } from "../../hooks/help/useSupportSubject";
import { useDiscardConfirmation } from "../../hooks/useDiscardConfirmation";
import { useIsOffline } from "../../hooks/useIsOffline";
import { useReplaceScreen } from "../../hooks/useReplaceScreen";

const SKELETON_HEIGHTS = [76, 124, 140];

/** Without `orderId` or `transactionId`, the report is about the account. */
const ReportProblemScreen = ({ route }) => {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const replaceScreen = useReplaceScreen();
  const { data: user } = useCurrentUser();
  const subjectId = route.params?.orderId ?? route.params?.transactionId ?? user?.id;
  const query = useSupportSubject(subjectId);
  const form = useProblemForm(subjectId);
  const textRef = useRef(null);
  const { ticketId } = form;
  useDiscardConfirmation(form.hasText && !ticketId, "help.discard");

  const openTicket = useEffectEvent(() => replaceScreen("HelpTicket", { ticketId }));
  useEffect(() => {
    if (ticketId) openTicket();
  }, [ticketId]);

  const handleSendPress = () => {
    form.sendReport();
    if (form.reason && !form.hasText) textRef.current.focus();
  };

  const footer = (
    <>
      <SubmissionNotice submission={form.submission} />
      <Button
        title={t("help.report.send")}
        isLoading={form.submission.isPending}
        isDisabled={isOffline}
        onPress={handleSendPress}
      />
    </>
  );

  return (
    <Screen isScrollable title={t("help.report.title")} footer={query.data && footer}>
      <QueryView query={query} skeleton={<BlockSkeleton blockHeights={SKELETON_HEIGHTS} />}>
        {(subject) => <ProblemFields subject={subject} form={form} textRef={textRef} />}
      </QueryView>
    </Screen>
  );
};

export default ReportProblemScreen;
