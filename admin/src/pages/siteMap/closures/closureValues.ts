import type { CreateMapClosureRequest } from "@meltem/api-client";
import { toInstant } from "@/domain/time";
import { parseTime } from "@/domain/typedValues";
import { EMPTY_TEXT, type LocalizedText, toOptionalText } from "@/forms/localizedText";

/** In Istanbul. Without a date, the time is ignored. */
interface DateTimeValue {
  date: string | null;
  time: string;
}

export interface ClosureValues {
  startsAt: DateTimeValue;
  endsAt: DateTimeValue;
  reason: LocalizedText;
}

export const EMPTY_CLOSURE: ClosureValues = {
  startsAt: { date: null, time: "09:00" },
  endsAt: { date: null, time: "18:00" },
  reason: EMPTY_TEXT,
};

export function toClosureRequest(
  edgeIds: string[],
  { startsAt, endsAt, reason }: ClosureValues,
): CreateMapClosureRequest {
  return {
    edgeIds,
    startsAt: toOptionalInstant(startsAt),
    endsAt: toOptionalInstant(endsAt),
    reason: toOptionalText(reason),
  };
}

export function hasValidEnd({ startsAt, endsAt }: CreateMapClosureRequest, now: Date): boolean {
  if (!endsAt) return true;
  return new Date(endsAt) > now && (!startsAt || endsAt > startsAt);
}

/** An invalid time is returned as it is, so that the schema refuses it. */
function toOptionalInstant({ date, time }: DateTimeValue): string | null {
  if (!date) return null;
  return parseTime(time) ? toInstant(date, time) : time;
}
