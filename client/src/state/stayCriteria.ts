import { atom } from "jotai";
import type { StayCriteria } from "@/domain/stay";

/** The latest dates and party, so that the visitor enters them once for every hotel and room. */
export const stayCriteriaAtom = atom<StayCriteria>({});
