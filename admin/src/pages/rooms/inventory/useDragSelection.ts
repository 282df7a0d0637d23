import { useWindowEvent } from "@mantine/hooks";
import { type MouseEvent, useState } from "react";
import type { DateRange } from "@/domain/dates";
import { toOrderedRange } from "./nights";

const PRIMARY_MOUSE_BUTTON = 0;

interface SelectionProps {
  "data-selected": boolean;
  onClick: () => void;
  onMouseDown: (event: MouseEvent) => void;
  onMouseEnter: () => void;
}

/** Selects one date of a row by click, tap or key, and a range by dragging the mouse. */
export function useDragSelection(
  onSelect: (range: DateRange) => void,
): (date: string) => SelectionProps {
  const [drag, setDrag] = useState<{ anchorDate: string; pointerDate: string } | null>(null);
  const range = drag && toOrderedRange(drag.anchorDate, drag.pointerDate);

  useWindowEvent("mouseup", () => {
    // A drag that ends in its first cell fires that cell's click.
    if (range && range.startDate !== range.endDate) onSelect(range);
    setDrag(null);
  });

  return date => ({
    "data-selected": range !== null && range.startDate <= date && date <= range.endDate,
    onClick: () => onSelect({ startDate: date, endDate: date }),
    onMouseDown: ({ button }) => {
      if (button === PRIMARY_MOUSE_BUTTON) setDrag({ anchorDate: date, pointerDate: date });
    },
    onMouseEnter: () => setDrag(current => current && { ...current, pointerDate: date }),
  });
}
