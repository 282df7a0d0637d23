import type { RouteObject } from "react-router";

export const enquiriesRoutes: RouteObject[] = [];
