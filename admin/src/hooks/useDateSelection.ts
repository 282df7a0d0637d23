import { parseDate } from "@/domain/dates";
import { getIstanbulDate } from "@/domain/time";
import { useUrlParameters } from "./useUrlParameters";

interface DateSelection {
  /** The date that `?date=` names, or else today. */
  date: string;
  today: string;
  /** `date`, or today if `date` has passed. */
  editableDate: string;
  selectDate: (date: string | null) => void;
}

export function useDateSelection(): DateSelection {
  const [parameters, updateParameters] = useUrlParameters();
  const today = getIstanbulDate(new Date());
  const date = parseDate(parameters.date) ?? today;
  const hasPassed = date < today;
  return {
    date,
    today,
    editableDate: hasPassed ? today : date,
    selectDate: nextDate => updateParameters({ date: nextDate }),
  };
}
