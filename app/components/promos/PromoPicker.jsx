import { useTranslation } from "react-i18next";

import { Button, ListSkeleton, ModalSheet, Notice, QueryView, SectionHeader } from "../ui";
import PromoCodeField from "./PromoCodeField";
import PromoOfferRow from "./PromoOfferRow";

const PromoPicker = ({ isVisible, offersQuery, service, total, promoCode, onSelect, onClose }) => {
  const { t } = useTranslation();

  const renderGroup = (title, offers) =>
    offers.length > 0 && (
      <>
        <SectionHeader isOverline title={title} />
        {offers.map((offer) => (
          <PromoOfferRow
            key={offer.promo.id}
            offer={offer}
            isSelected={offer.promo.code === promoCode}
            onSelect={onSelect}
          />
        ))}
      </>
    );

  const renderOffers = (offers) => {
    if (offers.length === 0) return <Notice icon="pricetag" message={t("promos.empty.title")} />;
    const applicableOffers = offers.filter((offer) => !offer.errorCode);
    const refusedOffers = offers.filter((offer) => offer.errorCode);
    return (
      <>
        {renderGroup(t("promos.applicable"), applicableOffers)}
        {renderGroup(t("promos.notApplicable"), refusedOffers)}
      </>
    );
  };

  return (
    <ModalSheet
      isVisible={isVisible}
      title={t("promos.choose")}
      onClose={onClose}
      footer={promoCode && <Button variant="secondary" title={t("promos.remove")} onPress={() => onSelect(null)} />}
    >
      {total === undefined ? (
        <Notice message={t("promos.needsPrice")} />
      ) : (
        <>
          <PromoCodeField service={service} total={total} onApply={onSelect} />
          <QueryView query={offersQuery} skeleton={<ListSkeleton rowCount={3} />}>
            {renderOffers}
          </QueryView>
        </>
      )}
    </ModalSheet>
  );
};

export default PromoPicker;
