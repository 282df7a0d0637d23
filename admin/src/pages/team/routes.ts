import type { RouteObject } from "react-router";

export const teamRoutes: RouteObject[] = [
  { index: true, lazy: { Component: async () => (await import("./TeamPage")).TeamPage } },
];
