import type { RouteObject } from "react-router";

export const todayRoutes: RouteObject[] = [
  { index: true, lazy: { Component: async () => (await import("./TodayPage")).TodayPage } },
];
