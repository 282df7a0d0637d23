import { createContentRoutes } from "@/components/content/contentRoutes";

export const venuesRoutes = createContentRoutes(
  async () => (await import("./VenuesPage")).VenuesPage,
  async () => (await import("./VenuePage")).VenuePage,
);
