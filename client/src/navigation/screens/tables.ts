import { zMeal } from "@meltem/api-client/zod-app";
import { createStackScreen } from "@react-navigation/stack";
import { TableBookingScreen } from "@/screens/tables/TableBookingScreen";
import { parseDate, parsePositiveCount } from "../paramParsers";

export const tablesScreens = {
  TableBooking: createStackScreen({
    screen: TableBookingScreen,
    // The params are only the initial selection, so another selection needs its own screen.
    getId: ({ params }) => JSON.stringify(params),
    linking: {
      path: "venues/:venueId/table",
      parse: {
        date: parseDate,
        meal: zMeal.optional().catch(undefined).parse,
        partySize: parsePositiveCount,
      },
    },
  }),
};
