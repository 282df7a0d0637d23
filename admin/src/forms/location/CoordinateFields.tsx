import type { ClipboardEvent, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Coordinates } from "@/domain/map/geometry";
import { parseCoordinatePair } from "@/domain/typedValues";
import type { FormFields } from "../FormFields";
import { NumberField } from "../ParsedInputs";

const EXAMPLES = { lat: "37.1040", lon: "27.2840" };

interface CoordinateFieldsProps {
  form: Pick<FormFields, "getInputProps">;
  /** Called when both coordinates are pasted into either input. */
  onPastePair: (coordinates: Coordinates) => void;
}

/** The `lat` and `lon` inputs. */
export function CoordinateFields({ form, onPastePair }: CoordinateFieldsProps): ReactElement[] {
  const { t } = useTranslation();

  function handlePaste(event: ClipboardEvent): void {
    const coordinates = parseCoordinatePair(event.clipboardData.getData("text"));
    if (!coordinates) return;
    event.preventDefault();
    onPastePair(coordinates);
  }

  return (["lat", "lon"] as const).map(path => (
    <NumberField
      key={path}
      label={t(`location.${path}`)}
      description={t("location.coordinateHint", { example: EXAMPLES[path] })}
      maxFractionDigits={Infinity}
      onPaste={handlePaste}
      {...form.getInputProps(path)}
    />
  ));
}
