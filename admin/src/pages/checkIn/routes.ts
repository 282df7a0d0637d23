import type { RouteObject } from "react-router";
import { createLazyPage } from "@/core/lazyRoutes";

export const checkInRoutes: RouteObject[] = [
  { index: true, lazy: createLazyPage(async () => (await import("./CheckInPage")).CheckInPage) },
];
