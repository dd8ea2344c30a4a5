import { useOrderRoute } from "../../hooks/orders/useOrderRoute";
import { useIsPositionStale } from "../../hooks/tracking/useDriverSignal";
import { getOrderMarkers, hasActiveJob } from "../../utils/orders";
import Map from "../map/Map";

/** Shows the way to the driver's next stop, or the whole trip while nobody is driving to one. */
const TrackingMap = ({ order }) => {
  const { data: route } = useOrderRoute(order);
  const isStale = useIsPositionStale(order);
  const markers = getOrderMarkers(order);
  if (!hasActiveJob(order)) return <Map polyline={order.polyline} markers={markers} />;

  const [pickupMarker, dropoffMarker] = markers;
  const contentByStatus = {
    accepted: { polyline: route?.polyline, markers: [pickupMarker] },
    arrived_pickup: { polyline: order.polyline, markers, focusPoints: order.food ? undefined : [order.pickup] },
    picked_up: { polyline: route?.polyline ?? order.polyline, markers: [dropoffMarker] },
    delivered: { markers: [dropoffMarker] },
  };
  return <Map {...contentByStatus[order.status]} driver={{ positionKey: order.id, vehicle: order.vehicle, isStale }} />;
};

export default TrackingMap;
