import type { RouteObject } from "react-router";
import { createLazyPage } from "@/core/lazyRoutes";

export const sessionsRoutes: RouteObject[] = [
  { index: true, lazy: createLazyPage(async () => (await import("./SessionsPage")).SessionsPage) },
];
