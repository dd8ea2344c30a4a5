import { useTranslation } from "react-i18next";

import { formatDecimal } from "../../utils/units";
import { Badge, IconBox } from "../ui";
import SheetHeading from "./SheetHeading";

const ILLUSTRATIONS = { pending: "hourglass", rejected: "warning", suspended: "lock" };

const getStandbyState = ({ vehicles, online, isSuspended }) => {
  const approvals = vehicles.map(({ approval }) => approval);
  if (isSuspended) return "suspended";
  if (approvals.includes("approved")) return online ? "online" : "offline";
  return approvals.includes("pending") ? "pending" : "rejected";
};

const RatingBadge = ({ rating }) =>
  rating ? <Badge icon="star" tone="pending" label={formatDecimal(rating)} /> : null;

const StandbyHeading = ({ driver }) => {
  const { t } = useTranslation();
  const state = getStandbyState(driver);
  const illustration = ILLUSTRATIONS[state];

  return (
    <SheetHeading
      title={t(`driver.standby.${state}.title`)}
      message={t(`driver.standby.${state}.message`, { reason: driver.suspensionReason })}
      trailing={illustration ? <IconBox illustration={illustration} size={56} /> : <RatingBadge {...driver} />}
    />
  );
};

export default StandbyHeading;
