import { useSetAtom } from "jotai";
import { useEffect } from "react";
import { restoreSavedVenuesAtom } from "@/state/savedVenues";
import { useAccountQuery } from "./account";

/** Returns the saved venues of an expired session when the same account signs in again. */
export function useSavedVenuesRestore(): void {
  const accountId = useAccountQuery().data?.id;
  const restoreSavedVenues = useSetAtom(restoreSavedVenuesAtom);

  useEffect(() => {
    if (accountId) restoreSavedVenues(accountId);
  }, [accountId, restoreSavedVenues]);
}
