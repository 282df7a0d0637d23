import type { RouteObject } from "react-router";
import { createLazyPage } from "@/core/lazyRoutes";

export const tablesRoutes: RouteObject[] = [
  { index: true, lazy: createLazyPage(async () => (await import("./TablesPage")).TablesPage) },
];
