import QueryView from "./QueryView";
import Screen from "./Screen";

/** The loading or failed state of a screen whose `query` has no data yet. */
const PlaceholderScreen = ({ title, query, skeleton }) => (
  <Screen isScrollable title={title}>
    <QueryView query={query} skeleton={skeleton} />
  </Screen>
);

export default PlaceholderScreen;
