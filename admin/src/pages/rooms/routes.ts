import type { RouteObject } from "react-router";
import { createContentRoutes } from "@/components/content/contentRoutes";

export const roomsRoutes: RouteObject[] = [
  { index: true, lazy: { Component: async () => (await import("./RoomsPage")).RoomsPage } },
  {
    path: ":venueId/types",
    lazy: { Component: async () => (await import("./types/HotelGate")).HotelGate },
    children: createContentRoutes(
      async () => (await import("./types/RoomTypesPage")).RoomTypesPage,
      async () => (await import("./types/RoomTypePage")).RoomTypePage,
    ),
  },
];
