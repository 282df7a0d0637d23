import type { UseQueryResult } from "@tanstack/react-query";

/** The state of the first query that has no data or has failed. Its `refetch` refetches them all. */
export function combineQueries(queries: [UseQueryResult, ...UseQueryResult[]]): UseQueryResult {
  const reportedQuery =
    queries.find(query => query.data === undefined || query.data === null) ??
    queries.find(query => query.isError) ??
    queries[0];
  const otherQueries = queries.filter(query => query !== reportedQuery);

  return {
    ...reportedQuery,
    refetch: async () => {
      const otherRefetches = otherQueries.map(query => query.refetch());
      const [result] = await Promise.all([reportedQuery.refetch(), ...otherRefetches]);
      return result;
    },
  };
}
