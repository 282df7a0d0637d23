import { createBottomTabScreen } from "@react-navigation/bottom-tabs";
import { BookingsScreen } from "@/screens/bookings/BookingsScreen";

export const bookingsTab = createBottomTabScreen({ screen: BookingsScreen, linking: "bookings" });

export const bookingsScreens = {};
