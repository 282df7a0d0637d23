import type { RouteObject } from "react-router";

export const destinationRoutes: RouteObject[] = [
  {
    index: true,
    lazy: { Component: async () => (await import("./DestinationPage")).DestinationPage },
  },
];
