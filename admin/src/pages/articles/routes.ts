import { createContentRoutes } from "@/components/content/contentRoutes";

export const articlesRoutes = createContentRoutes(
  async () => (await import("./ArticlesPage")).ArticlesPage,
  async () => (await import("./ArticlePage")).ArticlePage,
);
