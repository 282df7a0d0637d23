import { zMeal } from "@meltem/api-client/zod-app";
import { createStackScreen } from "@react-navigation/stack";
import { z } from "zod";
import { TableBookingScreen } from "@/screens/tables/TableBookingScreen";

export const tablesScreens = {
  TableBooking: createStackScreen({
    screen: TableBookingScreen,
    // The params are only the initial selection, so another selection needs its own screen.
    getId: ({ params }) => JSON.stringify(params),
    linking: {
      path: "venues/:venueId/table",
      parse: {
        date: z.iso.date().optional().catch(undefined).parse,
        meal: zMeal.optional().catch(undefined).parse,
        partySize: z.coerce.number().int().positive().optional().catch(undefined).parse,
      },
    },
  }),
};
