import { createContentRoutes } from "@/core/lazyRoutes";

export const programmesRoutes = createContentRoutes(
  async () => (await import("./ProgrammesPage")).ProgrammesPage,
  async () => (await import("./ProgrammePage")).ProgrammePage,
);
