import { createContentRoutes } from "@/core/lazyRoutes";

export const eventsRoutes = createContentRoutes(
  async () => (await import("./EventsPage")).EventsPage,
  async () => (await import("./EventPage")).EventPage,
);
