import type { RouteObject } from "react-router";

export const venuesRoutes: RouteObject[] = [];
