import { useFocusEffect } from "@react-navigation/native";
import type { UseQueryResult } from "@tanstack/react-query";
import { useCallback } from "react";

/** A tab stays mounted, and staff may have changed its data since it was last in view. */
export function useRefetchOnFocus({ refetch }: UseQueryResult): void {
  useFocusEffect(
    useCallback(() => {
      refetch({ cancelRefetch: false });
    }, [refetch]),
  );
}
