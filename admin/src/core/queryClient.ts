import { MutationCache, QueryClient } from "@tanstack/react-query";
import { getProblem } from "./problems";
import { showErrorToast } from "./toasts";

declare module "@tanstack/react-query" {
  interface Register {
    mutationMeta: {
      /** The page shows the failure itself, so no toast is needed. */
      showsErrorInline?: boolean;
    };
  }
}

const MAX_RETRY_COUNT = 1;

export const queryClient: QueryClient = new QueryClient({
  mutationCache: new MutationCache({
    // Every write refreshes what is on screen, so no page needs to know another's query keys.
    onSuccess: () => {
      queryClient.invalidateQueries();
    },
    onError: (error, _variables, _result, mutation) => {
      if (!mutation.meta?.showsErrorInline) showErrorToast(error);
    },
  }),
  // With the default network mode, an offline request would wait instead of reporting an error.
  defaultOptions: {
    queries: {
      networkMode: "always",
      refetchOnReconnect: true,
      retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && !getProblem(error),
    },
    mutations: { networkMode: "always" },
  },
});
