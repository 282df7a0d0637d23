import { createContentRoutes } from "@/core/lazyRoutes";

export const articlesRoutes = createContentRoutes(
  async () => (await import("./ArticlesPage")).ArticlesPage,
  async () => (await import("./ArticlePage")).ArticlePage,
);
