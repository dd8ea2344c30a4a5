import { radii } from "../../constants/theme";
import Map from "../map/Map";
import MapScreen from "../map/MapScreen";
import { Skeleton } from "../ui";

const TrackingSkeleton = () => (
  <MapScreen map={<Map />}>
    <Skeleton width="70%" height={26} />
    <Skeleton width="50%" height={18} />
    <Skeleton height={27} />
    <Skeleton height={70} radius={radii.xl} />
    <Skeleton height={48} radius={radii.full} />
    <Skeleton height={56} radius={radii.full} />
  </MapScreen>
);

export default TrackingSkeleton;
