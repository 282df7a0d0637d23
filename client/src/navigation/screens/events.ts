import { createStackScreen } from "@react-navigation/stack";
import { EventDetailScreen } from "@/screens/events/EventDetailScreen";
import { ProgrammeScreen } from "@/screens/events/ProgrammeScreen";

export const eventsScreens = {
  EventDetail: createStackScreen({
    screen: EventDetailScreen,
    linking: "events/:eventId",
    getId: ({ params }) => params.bookingId ?? params.eventId,
  }),
  Programme: createStackScreen({
    screen: ProgrammeScreen,
    linking: "programmes/:programmeId",
    getId: ({ params }) => params.programmeId,
  }),
};
