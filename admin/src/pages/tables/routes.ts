import type { RouteObject } from "react-router";

export const tablesRoutes: RouteObject[] = [];
