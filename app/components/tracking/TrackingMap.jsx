import { useOrderRoute } from "../../hooks/orders/useOrderRoute";
import { useIsPositionStale } from "../../hooks/tracking/useDriverArrival";
import { getJobMapContent, getOrderMarkers, hasActiveJob } from "../../utils/orders";
import Map from "../map/Map";

/** Shows the way to the driver's next stop, or the whole trip while nobody is driving to one. */
const TrackingMap = ({ order }) => {
  const { data: route } = useOrderRoute(order);
  const isStale = useIsPositionStale(order);
  if (!hasActiveJob(order)) return <Map polyline={order.polyline} markers={getOrderMarkers(order)} />;

  return (
    <Map {...getJobMapContent(order, route)} driver={{ positionKey: order.id, vehicle: order.vehicle, isStale }} />
  );
};

export default TrackingMap;
