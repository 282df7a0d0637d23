import { zPlanItem } from "@meltem/api-client/zod-app";
import { z } from "zod";
import { createPersistedAtom } from "./persistedAtom";

const editsSchema = z.object({ changedItems: z.array(zPlanItem), removedIds: z.array(z.string()) });

/** Unsaved edits by date. They are persisted, so edits made offline survive a restart. */
export const planEditsAtom = createPersistedAtom(
  "planEdits",
  z.record(z.string(), editsSchema),
  {},
);
