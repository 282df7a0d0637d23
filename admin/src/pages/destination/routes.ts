import type { RouteObject } from "react-router";
import { createLazyPage } from "@/core/lazyRoutes";

export const destinationRoutes: RouteObject[] = [
  {
    index: true,
    lazy: createLazyPage(async () => (await import("./DestinationPage")).DestinationPage),
  },
];
