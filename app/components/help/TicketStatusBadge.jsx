import { useTranslation } from "react-i18next";

import { Badge } from "../ui";

const TONES = { open: "pending", unread: "brand", answered: "success", closed: "neutral" };

const TicketStatusBadge = ({ status }) => {
  const { t } = useTranslation();
  return <Badge label={t(`help.statuses.${status}`)} tone={TONES[status]} />;
};

export default TicketStatusBadge;
