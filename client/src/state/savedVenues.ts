import { z } from "zod";
import { createPersistedAtom } from "./persistedAtom";

/** Most recently saved first. The list belongs to the phone, so guests have one too. */
export const savedVenueIdsAtom = createPersistedAtom("savedVenueIds", z.array(z.string()), []);
