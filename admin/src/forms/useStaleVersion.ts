import type { UseFormReturnType } from "@mantine/form";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { mergeEdits } from "./mergeEdits";

export type VisibleVersion = "edited" | "latest";

/** A refused save, which the member compares with the version that someone else saved. */
export interface StaleVersionReview {
  visibleVersion: VisibleVersion;
  showVersion: (version: VisibleVersion) => void;
}

interface StaleVersion<Values> {
  review: StaleVersionReview | null;
  startReview: (latestValues: Values) => void;
  endReview: () => void;
}

interface ReviewState<Values> {
  visibleVersion: VisibleVersion;
  editedValues: Values;
  conflictPaths: string[];
}

export function useStaleVersion<Values extends object>(
  fields: UseFormReturnType<Values>,
): StaleVersion<Values> {
  const { t } = useTranslation();
  const [state, setState] = useState<ReviewState<Values> | null>(null);

  function applyState(nextState: ReviewState<Values>): void {
    const { visibleVersion, editedValues, conflictPaths } = nextState;
    fields.setValues(visibleVersion === "edited" ? editedValues : fields.getInitialValues());
    fields.setErrors(
      Object.fromEntries(conflictPaths.map(path => [path, t("forms.stale.conflict")])),
    );
    setState(nextState);
  }

  function startReview(latestValues: Values): void {
    const { values, conflictPaths } = mergeEdits(
      fields.getInitialValues(),
      fields.getValues(),
      latestValues,
    );
    fields.setInitialValues(latestValues);
    applyState({ visibleVersion: "edited", editedValues: values, conflictPaths });
  }

  const review: StaleVersionReview | null = state && {
    visibleVersion: state.visibleVersion,
    showVersion: visibleVersion => {
      const editedValues =
        state.visibleVersion === "edited" ? fields.getValues() : state.editedValues;
      applyState({ ...state, visibleVersion, editedValues });
    },
  };
  return { review, startReview, endReview: () => setState(null) };
}
