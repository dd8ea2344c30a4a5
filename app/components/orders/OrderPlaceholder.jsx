import { QueryView, Screen } from "../ui";

/** The loading or failed state of a screen whose order `query` has no data yet. */
const OrderPlaceholder = ({ title, query, skeleton }) => (
  <Screen isScrollable title={title}>
    <QueryView query={query} skeleton={skeleton} />
  </Screen>
);

export default OrderPlaceholder;
