import type { RouteObject } from "react-router";
import { createLazyPage } from "@/core/lazyRoutes";

export const enquiriesRoutes: RouteObject[] = [
  {
    index: true,
    lazy: createLazyPage(async () => (await import("./EnquiriesPage")).EnquiriesPage),
  },
];
