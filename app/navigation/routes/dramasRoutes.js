import DramaDetailScreen from "../../screens/dramas/DramaDetailScreen";
import DramaPlayerScreen from "../../screens/dramas/DramaPlayerScreen";
import DramasScreen from "../../screens/dramas/DramasScreen";

export default [
  { name: "Dramas", component: DramasScreen },
  { name: "DramaDetail", component: DramaDetailScreen },
  {
    name: "DramaPlayer",
    component: DramaPlayerScreen,
    // The swipe-back gesture would compete with the seek bar.
    options: { animation: "fade", gestureEnabled: false, autoHideHomeIndicator: true, navigationBarHidden: true },
  },
];
