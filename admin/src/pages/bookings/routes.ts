import type { RouteObject } from "react-router";

export const bookingsRoutes: RouteObject[] = [
  { index: true, lazy: { Component: async () => (await import("./BookingsPage")).BookingsPage } },
  {
    path: "service-list",
    lazy: {
      Component: async () => (await import("./serviceList/ServiceListPage")).ServiceListPage,
    },
  },
];
