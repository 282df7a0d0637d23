import { listExpiringAllotments } from "@meltem/api-client";
import { queryOptions } from "@tanstack/react-query";

/** Covers all of the member's hotels. */
export const expiringAllotmentsQuery = queryOptions({
  queryKey: ["expiringAllotments"],
  queryFn: async () => (await listExpiringAllotments()).data,
});
