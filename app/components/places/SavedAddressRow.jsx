import { getAddressIcon } from "../../utils/places";
import PlaceRow from "./PlaceRow";

const SavedAddressRow = ({ address, ...rowProps }) => (
  <PlaceRow
    place={{ name: address.label, address: address.text }}
    icon={getAddressIcon(address.label)}
    tone="brand"
    {...rowProps}
  />
);

export default SavedAddressRow;
