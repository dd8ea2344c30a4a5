import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import MissingPickupNotice from "../../components/checkout/MissingPickupNotice";
import OrderButton from "../../components/checkout/OrderButton";
import PaymentRow from "../../components/checkout/PaymentRow";
import PriceBreakdown from "../../components/checkout/PriceBreakdown";
import QuoteErrorNotice from "../../components/checkout/QuoteErrorNotice";
import RouteStopsCard from "../../components/checkout/RouteStopsCard";
import ContactFields from "../../components/courier/ContactFields";
import ParcelFields from "../../components/courier/ParcelFields";
import Map from "../../components/map/Map";
import PromoRow from "../../components/promos/PromoRow";
import { Screen } from "../../components/ui";
import { radii, spacing } from "../../constants/theme";
import { useCourierBooking } from "../../hooks/courier/useCourierBooking";
import { useDiscardConfirmation } from "../../hooks/useDiscardConfirmation";
import { formatDistance } from "../../utils/units";

const CourierBookingScreen = ({ route }) => {
  const { t } = useTranslation();
  const booking = useCourierBooking(route.params);
  const { stops, form, quoteQuery, option, checkout } = booking;
  useDiscardConfirmation(form.hasTypedText, "courier.discard");

  return (
    <Screen
      isScrollable
      title={t("courier.title")}
      footer={<OrderButton checkout={checkout} title={t("courier.confirm")} onPress={booking.confirmParcel} />}
    >
      <View style={styles.map}>
        <Map
          isInteractive={false}
          polyline={quoteQuery.data?.options[0].polyline}
          markers={stops.getMarkers("parcel")}
        />
      </View>
      <RouteStopsCard stops={stops} service="courier" style={styles.stops} />
      <MissingPickupNotice stops={stops} service="courier" />
      <QuoteErrorNotice query={quoteQuery} onChangeAddress={stops.chooseRefusedStop} />
      <ParcelFields form={form} />
      <ContactFields form={form} party="sender" />
      <ContactFields form={form} party="recipient" />
      <View>
        <PaymentRow checkout={checkout} />
        <PromoRow service="courier" promoCode={booking.promoCode} option={option} onChange={booking.setPromoCode} />
      </View>
      {option && (
        <PriceBreakdown
          option={option}
          rows={[{ label: t("courier.fare", { distance: formatDistance(option.distanceKm) }), amount: option.fare }]}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  map: { height: 200, overflow: "hidden", borderRadius: radii.xl, pointerEvents: "box-none" },
  stops: { marginTop: -spacing.xs },
});

export default CourierBookingScreen;
