import { useState } from "react";
import { useTranslation } from "react-i18next";

import SavedAddressRow from "../../components/places/SavedAddressRow";
import SavedAddressSheet from "../../components/places/SavedAddressSheet";
import { Button, EmptyState, QueryList, Screen } from "../../components/ui";
import { usePickAddress } from "../../hooks/places/usePickAddress";
import { useSavedAddresses } from "../../hooks/places/useSavedAddresses";
import { useIsOffline } from "../../hooks/useIsOffline";
import { copyLocation } from "../../utils/places";

const SavedAddressesScreen = () => {
  const { t } = useTranslation();
  const addressesQuery = useSavedAddresses();
  const pickAddress = usePickAddress();
  const isOffline = useIsOffline();
  const [draft, setDraft] = useState(null);

  const chooseLocation = async () => {
    const location = await pickAddress({ purpose: "saved", initialLocation: draft ? copyLocation(draft) : undefined });
    if (location) setDraft({ label: "", ...draft, ...location, isEdited: Boolean(draft) });
  };

  return (
    <Screen
      title={t("places.saved.title")}
      footer={<Button icon="add" title={t("places.saved.add")} isDisabled={isOffline} onPress={chooseLocation} />}
    >
      <QueryList
        query={addressesQuery}
        renderItem={({ item }) => <SavedAddressRow address={item} hasChevron onPress={() => setDraft(item)} />}
        emptyState={
          <EmptyState illustration="house" title={t("places.saved.empty")} message={t("places.saved.emptyMessage")} />
        }
      />
      {draft && (
        <SavedAddressSheet
          draft={draft}
          onChange={(changes) => setDraft({ ...draft, ...changes, isEdited: true })}
          onChangeLocation={chooseLocation}
          onClose={() => setDraft(null)}
        />
      )}
    </Screen>
  );
};

export default SavedAddressesScreen;
