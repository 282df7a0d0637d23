import type { DateRange } from "@/domain/dates";
import type { NumberValue } from "@/forms/ParsedInputs";

export interface InventoryValues extends DateRange {
  roomTypeId: string;
  weekdays: number[];
  capacity: NumberValue;
  rate: string;
  resetsRate: boolean;
  version: number;
}

export const NO_CHANGES = { capacity: null, rate: "", resetsRate: false };

/** An empty input is omitted, which leaves each night's own value as it is. */
export function toInventoryRequest({
  capacity,
  rate,
  resetsRate,
  ...selection
}: InventoryValues): unknown {
  return {
    ...selection,
    capacity: capacity ?? undefined,
    rate: resetsRate ? null : rate || undefined,
  };
}
