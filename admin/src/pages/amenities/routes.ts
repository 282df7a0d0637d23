import { createContentRoutes } from "@/components/content/contentRoutes";

export const amenitiesRoutes = createContentRoutes(
  async () => (await import("./AmenitiesPage")).AmenitiesPage,
  async () => (await import("./AmenityPage")).AmenityPage,
);
