import type { ComponentType } from "react";
import type { RouteObject } from "react-router";

type PageLoader = () => Promise<ComponentType>;

/** The routes that `ListPage` and `EditorPage` link to. */
export function createContentRoutes(
  loadListPage: PageLoader,
  loadEditorPage: PageLoader,
): RouteObject[] {
  return [
    { index: true, lazy: { Component: loadListPage } },
    { path: "new", lazy: { Component: loadEditorPage } },
    { path: ":id", lazy: { Component: loadEditorPage } },
  ];
}
