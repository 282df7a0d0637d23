import type { RouteObject } from "react-router";

export const roomsRoutes: RouteObject[] = [];
