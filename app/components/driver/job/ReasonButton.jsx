import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useIsOffline } from "../../../hooks/useIsOffline";
import ReasonSheet from "../../orders/ReasonSheet";
import { Button } from "../../ui";

/** A button that ends the job through `mutation`, after a ReasonSheet. Its texts are under `keyPrefix`. */
const ReasonButton = ({ keyPrefix, reasons, mutation, onConfirm }) => {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const handlePress = () => {
    mutation.reset();
    setIsSheetOpen(true);
  };

  return (
    <>
      <Button variant="danger" title={t(`${keyPrefix}.action`)} isDisabled={isOffline} onPress={handlePress} />
      {isSheetOpen && (
        <ReasonSheet
          isReasonRequired
          keyPrefix={keyPrefix}
          message={t(`${keyPrefix}.message`)}
          reasons={reasons}
          isPending={mutation.isPending}
          error={mutation.error}
          onConfirm={onConfirm}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};

export default ReasonButton;
