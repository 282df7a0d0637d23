import type { RouteObject } from "react-router";

export const amenitiesRoutes: RouteObject[] = [];
