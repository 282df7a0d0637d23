import { z } from "zod";
import { createPersistedAtom } from "./persistedAtom";

/** Most recently saved first. Guests have a list too. Signing out clears it; a 401 does not. */
export const savedVenueIdsAtom = createPersistedAtom("savedVenueIds", z.array(z.string()), []);
