import { formatDistance } from "../../utils/units";
import { IconBox, ListRow } from "../ui";

const CATEGORY_ICONS = {
  airport: "airplane",
  bus_stop: "bus",
  education: "school",
  food: "restaurant",
  hospital: "medkit",
  hotel: "bed",
  mall: "bag-handle",
  office: "business",
  park: "leaf",
  shop: "storefront",
  station: "train",
};

/** A row for `place`: `{name, address?, category?, distanceMeters?}`. */
const PlaceRow = ({ place, icon = CATEGORY_ICONS[place.category] ?? "location", tone = "neutral", ...rowProps }) => (
  <ListRow
    title={place.name}
    subtitle={place.address}
    value={typeof place.distanceMeters === "number" ? formatDistance(place.distanceMeters / 1000) : undefined}
    leading={<IconBox icon={icon} tone={tone} size={40} isRound />}
    hasChevron={false}
    hasDivider
    {...rowProps}
  />
);

export default PlaceRow;
