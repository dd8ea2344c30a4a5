import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useEmergencyContact } from "../../hooks/safety/useEmergencyContact";
import { formatPhoneNumber } from "../../utils/phone";
import { ListRow } from "../ui";
import EmergencyContactSheet from "./EmergencyContactSheet";

const describeContact = (t, { data, isError }) => {
  if (!data) return t(isError ? "safety.contact.loadFailed" : "common.loading");
  return data.contact ? `${data.contact.name} · ${formatPhoneNumber(data.contact.phone)}` : t("safety.contact.none");
};

const EmergencyContactRow = (rowProps) => {
  const { t } = useTranslation();
  const query = useEmergencyContact();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <ListRow
        icon="people"
        title={t("safety.contact.title")}
        subtitle={describeContact(t, query)}
        onPress={() => (query.data ? setIsEditing(true) : query.refetch())}
        {...rowProps}
      />
      {isEditing && <EmergencyContactSheet contact={query.data.contact} onClose={() => setIsEditing(false)} />}
    </>
  );
};

export default EmergencyContactRow;
