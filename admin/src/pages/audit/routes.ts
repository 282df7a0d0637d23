import type { RouteObject } from "react-router";
import { createLazyPage } from "@/core/lazyRoutes";

export const auditRoutes: RouteObject[] = [
  { index: true, lazy: createLazyPage(async () => (await import("./AuditLogPage")).AuditLogPage) },
];
