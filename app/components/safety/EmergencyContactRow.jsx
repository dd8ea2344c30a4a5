import { useTranslation } from "react-i18next";

import { useEmergencyContact } from "../../hooks/safety/useEmergencyContact";
import { formatPhoneNumber } from "../../utils/phone";
import { ListRow } from "../ui";

const describeContact = (t, { data, isError }) => {
  if (!data) return t(isError ? "safety.contact.loadFailed" : "common.loading");
  return data.contact ? `${data.contact.name} · ${formatPhoneNumber(data.contact.phone)}` : t("safety.contact.none");
};

const EmergencyContactRow = ({ onEdit, ...rowProps }) => {
  const { t } = useTranslation();
  const query = useEmergencyContact();

  return (
    <ListRow
      icon="people"
      title={t("safety.contact.title")}
      subtitle={describeContact(t, query)}
      onPress={() => (query.data ? onEdit() : query.refetch())}
      {...rowProps}
    />
  );
};

export default EmergencyContactRow;
