import ListRow from "./ListRow";
import Switch from "./Switch";

const SwitchRow = ({ title, value, onValueChange, isDisabled, ...rowProps }) => (
  <ListRow
    title={title}
    trailing={<Switch label={title} value={value} onValueChange={onValueChange} isDisabled={isDisabled} />}
    {...rowProps}
  />
);

export default SwitchRow;
