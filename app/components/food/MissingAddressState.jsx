import { useTranslation } from "react-i18next";

import { EmptyState, ErrorState, PermissionNotice } from "../ui";

const MissingAddressState = ({ delivery }) => {
  const { t } = useTranslation();
  const title = t("food.address.missing");
  const actionTitle = t("food.address.choose");
  const { failedLookup } = delivery;
  if (failedLookup) return <ErrorState error={failedLookup.error} onRetry={failedLookup.refetch} />;

  return delivery.isLocationDenied ? (
    <PermissionNotice
      illustration="pin"
      title={title}
      message={t("places.permission.denied")}
      alternativeTitle={actionTitle}
      onAlternativePress={delivery.chooseAddress}
    />
  ) : (
    <EmptyState
      illustration="pin"
      title={title}
      message={t("checkout.pickupUnknown")}
      actionTitle={actionTitle}
      onActionPress={delivery.chooseAddress}
    />
  );
};

export default MissingAddressState;
