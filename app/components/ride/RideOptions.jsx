import { useTranslation } from "react-i18next";
import { View } from "react-native";

import MissingPickupNotice from "../checkout/MissingPickupNotice";
import PaymentRow from "../checkout/PaymentRow";
import QuoteErrorNotice from "../checkout/QuoteErrorNotice";
import PromoRow from "../promos/PromoRow";
import { Notice } from "../ui";
import DriverNoteButton from "./DriverNoteButton";
import VehicleOptions from "./VehicleOptions";

const RideOptions = ({ booking }) => {
  const { t } = useTranslation();
  const { stops, quoteQuery, option, checkout } = booking;
  const hasEstimates = Boolean(quoteQuery.options) || quoteQuery.isFetching || stops.isLocating;

  return (
    <>
      <MissingPickupNotice stops={stops} service="ride" />
      <QuoteErrorNotice query={quoteQuery} onChangeAddress={stops.chooseRefusedStop} />
      {hasEstimates && (
        <VehicleOptions options={quoteQuery.options} selectedVehicle={booking.vehicle} onSelect={booking.setVehicle} />
      )}
      <View>
        <PaymentRow checkout={checkout} />
        <PromoRow service="ride" promoCode={booking.promoCode} option={option} onChange={booking.setPromoCode} />
        {option?.hasToll && <Notice tone="warning" icon="information-circle" message={t("ride.tollNotice")} />}
        <DriverNoteButton note={booking.pickupNote} onChange={booking.setPickupNote} />
      </View>
    </>
  );
};

export default RideOptions;
