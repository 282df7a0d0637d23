import { z } from "zod";
import { createPersistedAtom } from "./persistedAtom";

/** One age in years per child. Guests have the list too; signing out clears it. */
export const childAgesAtom = createPersistedAtom("childAges", z.array(z.int().nonnegative()), []);
