import type { RouteObject } from "react-router";
import { createLazyPage } from "@/core/lazyRoutes";

export const siteMapRoutes: RouteObject[] = [
  { index: true, lazy: createLazyPage(async () => (await import("./SiteMapPage")).SiteMapPage) },
];
