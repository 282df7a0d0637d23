import type { RouteObject } from "react-router";
import { createContentRoutes, createLazyPage } from "@/core/lazyRoutes";

export const roomsRoutes: RouteObject[] = [
  { index: true, lazy: createLazyPage(async () => (await import("./RoomsPage")).RoomsPage) },
  {
    path: ":venueId/types",
    lazy: createLazyPage(async () => (await import("./types/HotelGate")).HotelGate),
    children: createContentRoutes(
      async () => (await import("./types/RoomTypesPage")).RoomTypesPage,
      async () => (await import("./types/RoomTypePage")).RoomTypePage,
    ),
  },
];
