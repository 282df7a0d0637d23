import type { RouteObject } from "react-router";
import { createLazyPage } from "@/core/lazyRoutes";

export const bookingsRoutes: RouteObject[] = [
  { index: true, lazy: createLazyPage(async () => (await import("./BookingsPage")).BookingsPage) },
  {
    path: "service-list",
    lazy: createLazyPage(
      async () => (await import("./serviceList/ServiceListPage")).ServiceListPage,
    ),
  },
];
