import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useIsOffline } from "../../hooks/useIsOffline";
import { Button } from "../ui";
import CancelOrderSheet from "./CancelOrderSheet";

const CancelOrderButton = ({ order }) => {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Button
        variant="danger"
        title={t("tracking.cancel.action")}
        isDisabled={isOffline}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <CancelOrderSheet order={order} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
};

export default CancelOrderButton;
