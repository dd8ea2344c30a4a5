import TrackingScreen from "../../screens/tracking/TrackingScreen";

export default [{ name: "Tracking", component: TrackingScreen }];
