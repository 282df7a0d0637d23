import { createContentRoutes } from "@/components/content/contentRoutes";

export const programmesRoutes = createContentRoutes(
  async () => (await import("./ProgrammesPage")).ProgrammesPage,
  async () => (await import("./ProgrammePage")).ProgrammePage,
);
