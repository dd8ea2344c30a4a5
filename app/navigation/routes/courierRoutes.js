import CourierBookingScreen from "../../screens/courier/CourierBookingScreen";

export default [{ name: "CourierBooking", component: CourierBookingScreen }];
