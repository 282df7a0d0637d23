import type { RouteObject } from "react-router";

export const enquiriesRoutes: RouteObject[] = [
  { index: true, lazy: { Component: async () => (await import("./EnquiriesPage")).EnquiriesPage } },
];
