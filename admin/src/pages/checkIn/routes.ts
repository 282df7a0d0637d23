import type { RouteObject } from "react-router";

export const checkInRoutes: RouteObject[] = [
  { index: true, lazy: { Component: async () => (await import("./CheckInPage")).CheckInPage } },
];
