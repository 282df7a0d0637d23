import type { RouteObject } from "react-router";

export const siteMapRoutes: RouteObject[] = [];
