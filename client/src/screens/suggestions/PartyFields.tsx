import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChildAgeFields } from "@/components/event/ChildAgeFields";
import type { ChildAge } from "@/domain/events/ageRange";
import { resizeChildAges } from "@/domain/events/party";
import { Stepper } from "@/ui/components/Stepper";

type PartyFieldsProps = {
  adultCount: number;
  ages: ChildAge[];
  maxGuests: number;
  onAdultCountChange(adultCount: number): void;
  onAgesChange(ages: ChildAge[]): void;
};

export function PartyFields({
  adultCount,
  ages,
  maxGuests,
  onAdultCountChange,
  onAgesChange,
}: PartyFieldsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <Stepper
        label={t("events.party.adults")}
        value={adultCount}
        min={1}
        max={maxGuests - ages.length}
        decrementLabel={t("events.party.removeAdult")}
        incrementLabel={t("events.party.addAdult")}
        onChange={onAdultCountChange}
      />
      <Stepper
        label={t("events.party.children")}
        hint={t("suggestions.form.agesHint")}
        value={ages.length}
        min={0}
        max={maxGuests - adultCount}
        decrementLabel={t("events.party.removeChild")}
        incrementLabel={t("events.party.addChild")}
        onChange={count => onAgesChange(resizeChildAges(ages, count))}
      />
      {ages.length > 0 && <ChildAgeFields ages={ages} onChange={onAgesChange} />}
    </>
  );
}
