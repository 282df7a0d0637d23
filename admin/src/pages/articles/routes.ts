import type { RouteObject } from "react-router";

export const articlesRoutes: RouteObject[] = [];
