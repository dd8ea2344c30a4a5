import { useOrderRoute } from "../../../hooks/orders/useOrderRoute";
import { OWN_POSITION_KEY } from "../../../stores/driverPositionStore";
import { getJobMapContent } from "../../../utils/orders";
import Map from "../../map/Map";

const JobMap = ({ order }) => {
  const { data: route } = useOrderRoute(order);
  return <Map {...getJobMapContent(order, route)} driver={{ positionKey: OWN_POSITION_KEY, vehicle: order.vehicle }} />;
};

export default JobMap;
