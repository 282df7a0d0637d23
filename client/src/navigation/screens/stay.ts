import { createStackScreen } from "@react-navigation/stack";
import { RoomCompareScreen } from "@/screens/stay/RoomCompareScreen";
import { RoomConfirmScreen } from "@/screens/stay/RoomConfirmScreen";
import { RoomDetailScreen } from "@/screens/stay/RoomDetailScreen";
import { RoomResultsScreen } from "@/screens/stay/RoomResultsScreen";
import { parseCount, parseDate, parsePositiveCount } from "../paramParsers";

const parse = {
  checkIn: parseDate,
  checkOut: parseDate,
  adults: parsePositiveCount,
  children: parseCount,
};

export const stayScreens = {
  RoomResults: createStackScreen({ screen: RoomResultsScreen, linking: { path: "rooms", parse } }),
  RoomCompare: createStackScreen({
    screen: RoomCompareScreen,
    linking: { path: "rooms/compare/:roomTypeIds", parse },
  }),
  RoomDetail: createStackScreen({
    screen: RoomDetailScreen,
    linking: { path: "room-types/:roomTypeId", parse },
    getId: ({ params }) => params.roomTypeId,
  }),
  RoomConfirm: createStackScreen({
    screen: RoomConfirmScreen,
    linking: { path: "room-types/:roomTypeId/confirm", parse },
    // The typed note belongs to one booking.
    getId: ({ params }) => params.bookingId,
  }),
};
