import { createContentRoutes } from "@/core/lazyRoutes";

export const venuesRoutes = createContentRoutes(
  async () => (await import("./VenuesPage")).VenuesPage,
  async () => (await import("./VenuePage")).VenuePage,
);
