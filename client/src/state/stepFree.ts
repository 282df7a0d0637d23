import { z } from "zod";
import { createPersistedAtom } from "./persistedAtom";

/** Whether routes and walking times avoid stairs. It is never sent to the server. */
export const stepFreeAtom = createPersistedAtom("stepFree", z.boolean(), false);
