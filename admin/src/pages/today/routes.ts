import type { RouteObject } from "react-router";
import { createLazyPage } from "@/core/lazyRoutes";

export const todayRoutes: RouteObject[] = [
  { index: true, lazy: createLazyPage(async () => (await import("./TodayPage")).TodayPage) },
];
