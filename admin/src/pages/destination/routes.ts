import type { RouteObject } from "react-router";

export const destinationRoutes: RouteObject[] = [];
