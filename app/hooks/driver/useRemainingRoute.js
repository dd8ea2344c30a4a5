import { OWN_POSITION_KEY, useDriverPosition } from "../../stores/driverPositionStore";
import { getRemainingRoute } from "../../utils/routeProgress";
import { useOrderRoute } from "../orders/useOrderRoute";

/** The route to the next stop of the driver's job, shortened at each of the phone's positions. */
export const useRemainingRoute = (order) => {
  const { data: route } = useOrderRoute(order);
  const position = useDriverPosition(OWN_POSITION_KEY);
  return route && position ? getRemainingRoute(route, position) : route;
};
