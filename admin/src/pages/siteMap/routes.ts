import type { RouteObject } from "react-router";

export const siteMapRoutes: RouteObject[] = [
  { index: true, lazy: { Component: async () => (await import("./SiteMapPage")).SiteMapPage } },
];
