import { useRemainingRoute } from "../../../hooks/driver/useRemainingRoute";
import { OWN_POSITION_KEY } from "../../../stores/driverPositionStore";
import { getJobMapContent } from "../../../utils/orders";
import Map from "../../map/Map";

const JobMap = ({ order }) => {
  const route = useRemainingRoute(order);
  return <Map {...getJobMapContent(order, route)} driver={{ positionKey: OWN_POSITION_KEY, vehicle: order.vehicle }} />;
};

export default JobMap;
