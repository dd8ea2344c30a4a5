import RideBookingScreen from "../../screens/ride/RideBookingScreen";

export default [{ name: "RideBooking", component: RideBookingScreen }];
