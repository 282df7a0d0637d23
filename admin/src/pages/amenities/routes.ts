import { createContentRoutes } from "@/core/lazyRoutes";

export const amenitiesRoutes = createContentRoutes(
  async () => (await import("./AmenitiesPage")).AmenitiesPage,
  async () => (await import("./AmenityPage")).AmenityPage,
);
