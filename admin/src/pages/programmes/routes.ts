import type { RouteObject } from "react-router";

export const programmesRoutes: RouteObject[] = [];
