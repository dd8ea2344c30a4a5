import { useTranslation } from "react-i18next";

import MissingPickupNotice from "../../components/checkout/MissingPickupNotice";
import OrderButton from "../../components/checkout/OrderButton";
import RouteStopsCard from "../../components/checkout/RouteStopsCard";
import Map from "../../components/map/Map";
import MapScreen from "../../components/map/MapScreen";
import PlaceSuggestions from "../../components/places/PlaceSuggestions";
import DestinationField from "../../components/ride/DestinationField";
import RideOptions from "../../components/ride/RideOptions";
import { useRideBooking } from "../../hooks/ride/useRideBooking";
import { useWallet } from "../../hooks/wallet/useWallet";

const RideBookingScreen = ({ route }) => {
  const { t } = useTranslation();
  const booking = useRideBooking(route.params);
  const { stops, checkout } = booking;
  const walletQuery = useWallet();

  return (
    <MapScreen
      map={<Map polyline={booking.polyline} markers={stops.getMarkers("pickup")} />}
      updatedAt={walletQuery.dataUpdatedAt}
      header={<RouteStopsCard stops={stops} service="ride" />}
      footer={
        stops.dropoff && (
          <OrderButton checkout={checkout} title={t(`ride.confirm.${booking.vehicle}`)} onPress={booking.confirmRide} />
        )
      }
    >
      {stops.dropoff ? (
        <RideOptions booking={booking} />
      ) : (
        <>
          <DestinationField onPress={stops.chooseDropoff} />
          <MissingPickupNotice stops={stops} service="ride" />
          <PlaceSuggestions onSelect={stops.setDropoff} />
        </>
      )}
    </MapScreen>
  );
};

export default RideBookingScreen;
