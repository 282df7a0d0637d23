import { CommonActions, useNavigation } from "@react-navigation/native";
import { useAtom } from "jotai";
import type { StayCriteria, StayParams } from "@/domain/stay/stayRules";
import { type StaySearch, useStaySearch } from "@/hooks/useStaySearch";
import { stayCriteriaAtom } from "@/state/stayCriteria";

export interface RouteStaySearch extends StaySearch {
  updateCriteria(changes: StayCriteria): void;
}

/** The search that a screen's `params` describe. The visitor's latest criteria fill the gaps. */
export function useRouteStaySearch(params: StayParams): RouteStaySearch {
  const navigation = useNavigation();
  const [latestCriteria, setLatestCriteria] = useAtom(stayCriteriaAtom);
  const search = useStaySearch({ ...latestCriteria, ...params });

  function updateCriteria(changes: StayCriteria): void {
    navigation.dispatch(CommonActions.setParams(changes));
    if (!params.bookingId) setLatestCriteria({ ...search.dates, ...search.party, ...changes });
  }

  return { ...search, updateCriteria };
}
