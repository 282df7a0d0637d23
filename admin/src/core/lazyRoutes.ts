import type { ComponentType } from "react";
import type { RouteObject } from "react-router";

type PageLoader = () => Promise<ComponentType>;

/** With the object form of `lazy`, the router would ignore a failed import and render nothing. */
export function createLazyPage(loadPage: PageLoader): RouteObject["lazy"] {
  return async () => ({ Component: await loadPage() });
}

/** The routes that `ListPage` and `EditorPage` link to. */
export function createContentRoutes(
  loadListPage: PageLoader,
  loadEditorPage: PageLoader,
): RouteObject[] {
  return [
    { index: true, lazy: createLazyPage(loadListPage) },
    { path: "new", lazy: createLazyPage(loadEditorPage) },
    { path: ":id", lazy: createLazyPage(loadEditorPage) },
  ];
}
