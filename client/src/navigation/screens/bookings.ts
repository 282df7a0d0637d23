import { createBottomTabScreen } from "@react-navigation/bottom-tabs";
import { createStackScreen } from "@react-navigation/stack";
import { BookingDetailScreen } from "@/screens/bookings/BookingDetailScreen";
import { BookingsScreen } from "@/screens/bookings/BookingsScreen";

export const bookingsTab = createBottomTabScreen({ screen: BookingsScreen, linking: "bookings" });

export const bookingsScreens = {
  BookingDetail: createStackScreen({
    screen: BookingDetailScreen,
    getId: ({ params }) => params.bookingId,
    linking: "bookings/:bookingId",
  }),
};
