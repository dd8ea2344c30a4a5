import { useState } from "react";
import { useTranslation } from "react-i18next";

import { usePromoOffers } from "../../hooks/promos/usePromoOffers";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { ListRow } from "../ui";
import PromoPicker from "./PromoPicker";

/** Shows the promo of the quote `option` and opens the picker. `onChange` receives a code, or null for none. */
const PromoRow = ({ service, promoCode, option, onChange }) => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const total = option ? option.total + option.discount : undefined;
  const offersQuery = usePromoOffers({ service, total });
  const bestDiscount = offersQuery.data?.[0]?.discount;

  const describePromo = () => {
    if (!promoCode) {
      return bestDiscount
        ? { subtitle: t("promos.bestSaving", { amount: bestDiscount }), subtitleColor: "success" }
        : { subtitle: t("promos.chooseHint") };
    }
    if (!option) return { subtitle: t("promos.awaitingPrice") };
    if (option.promoErrorCode) {
      const subtitle = getErrorMessage({ code: option.promoErrorCode, details: option.promoErrorDetails });
      return { subtitle, subtitleColor: "error", tone: "error" };
    }
    return { subtitle: t("promos.saving", { amount: option.discount }), subtitleColor: "success" };
  };

  const handleSelect = (code) => {
    setIsPickerVisible(false);
    onChange(code);
  };

  return (
    <>
      <ListRow
        icon="pricetag"
        tone="success"
        title={promoCode || t("promos.choose")}
        onPress={() => setIsPickerVisible(true)}
        {...describePromo()}
      />
      <PromoPicker
        isVisible={isPickerVisible}
        offersQuery={offersQuery}
        service={service}
        total={total}
        promoCode={promoCode}
        onSelect={handleSelect}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
};

export default PromoRow;
