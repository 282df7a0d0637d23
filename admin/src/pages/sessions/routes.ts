import type { RouteObject } from "react-router";

export const sessionsRoutes: RouteObject[] = [
  { index: true, lazy: { Component: async () => (await import("./SessionsPage")).SessionsPage } },
];
