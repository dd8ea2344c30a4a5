import { radii } from "../../constants/theme";
import { Skeleton } from "../ui";
import Map from "./Map";
import MapScreen from "./MapScreen";

const MapScreenSkeleton = ({ leading }) => (
  <MapScreen leading={leading} map={<Map />}>
    <Skeleton width="70%" height={26} />
    <Skeleton width="50%" height={18} />
    <Skeleton height={27} />
    <Skeleton height={70} radius={radii.xl} />
    <Skeleton height={48} radius={radii.full} />
    <Skeleton height={56} radius={radii.full} />
  </MapScreen>
);

export default MapScreenSkeleton;
