import { useTranslation } from "react-i18next";

import { formatMeters } from "../../../utils/units";
import ReasonSheet from "../../orders/ReasonSheet";

const REASONS = ["wrongPin", "customerAsked", "weakGps", "other"];

/** `distanceMeters` is null when the server has no position. `onConfirm` receives the reason's text. */
const DistanceOverrideSheet = ({ distanceMeters, onConfirm, ...sheetProps }) => {
  const { t } = useTranslation();
  const message = distanceMeters
    ? t("driver.override.message", { distance: formatMeters(distanceMeters) })
    : t("driver.override.unknownPosition");

  return (
    <ReasonSheet
      isReasonRequired
      keyPrefix="driver.override"
      message={message}
      reasons={REASONS}
      onConfirm={({ text }) => onConfirm(text)}
      {...sheetProps}
    />
  );
};

export default DistanceOverrideSheet;
