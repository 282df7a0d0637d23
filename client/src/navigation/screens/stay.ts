import { createStackScreen } from "@react-navigation/stack";
import { z } from "zod";
import { RoomCompareScreen } from "@/screens/stay/RoomCompareScreen";
import { RoomConfirmScreen } from "@/screens/stay/RoomConfirmScreen";
import { RoomDetailScreen } from "@/screens/stay/RoomDetailScreen";
import { RoomResultsScreen } from "@/screens/stay/RoomResultsScreen";

// A link's invalid value counts as missing.
const parseDate = z.iso.date().optional().catch(undefined).parse;
const parse = {
  checkIn: parseDate,
  checkOut: parseDate,
  adults: z.coerce.number().int().positive().optional().catch(undefined).parse,
  children: z.coerce.number().int().nonnegative().optional().catch(undefined).parse,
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
