import type { RouteObject } from "react-router";

export const auditRoutes: RouteObject[] = [
  { index: true, lazy: { Component: async () => (await import("./AuditLogPage")).AuditLogPage } },
];
