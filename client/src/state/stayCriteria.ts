import type { StayCriteria } from "@/domain/stay/stayRules";
import { createVisitorAtom } from "./visitorAtom";

/** The latest dates and party, so that the visitor enters them once for every hotel and room. */
export const stayCriteriaAtom = createVisitorAtom<StayCriteria>({});
