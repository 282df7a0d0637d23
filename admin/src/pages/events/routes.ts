import { createContentRoutes } from "@/components/content/contentRoutes";

export const eventsRoutes = createContentRoutes(
  async () => (await import("./EventsPage")).EventsPage,
  async () => (await import("./EventPage")).EventPage,
);
