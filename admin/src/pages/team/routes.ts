import type { RouteObject } from "react-router";
import { createLazyPage } from "@/core/lazyRoutes";

export const teamRoutes: RouteObject[] = [
  { index: true, lazy: createLazyPage(async () => (await import("./TeamPage")).TeamPage) },
];
