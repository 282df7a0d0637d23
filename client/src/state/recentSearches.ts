import { z } from "zod";
import { createPersistedAtom } from "./persistedAtom";

/** Most recent first. */
export const recentSearchesAtom = createPersistedAtom("recentSearches", z.array(z.string()), []);
