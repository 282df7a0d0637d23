import type { RouteObject } from "react-router";

export const tablesRoutes: RouteObject[] = [
  { index: true, lazy: { Component: async () => (await import("./TablesPage")).TablesPage } },
];
