import { Select } from "@mantine/core";
import { range } from "@mantine/hooks";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { clampParty, type PartyRules } from "./party";
import type { SelectionForm } from "./SelectionForm";

interface PartyFieldsProps {
  form: SelectionForm;
  rules: PartyRules;
}

export function PartyFields({ form, rules }: PartyFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { guests, children, childAges } = form.values;
  const { maxGuests, minAdults, isChildrenOnly, ageRange } = rules;
  const adults = guests - children;

  function changeParty(adultCount: number, childCount: number): void {
    const party = { guests: adultCount + childCount, children: childCount, childAges };
    form.setValues(clampParty(party, rules));
  }

  return (
    <>
      {!isChildrenOnly && (
        <Select<number>
          label={t("bookings.fields.adults")}
          data={range(children === 0 ? 1 : minAdults, maxGuests - children)}
          {...form.getInputProps("guests")}
          value={adults}
          onChange={count => changeParty(count ?? adults, children)}
        />
      )}
      <Select<number>
        label={t("bookings.fields.children")}
        data={range(adults === 0 ? 1 : 0, maxGuests - adults)}
        {...form.getInputProps("children")}
        onChange={count => changeParty(adults, count ?? children)}
      />
      {ageRange &&
        [...childAges.keys()].map(childIndex => (
          <Select<number>
            key={childIndex}
            label={t("bookings.fields.childAge", { number: childIndex + 1 })}
            placeholder={`${ageRange.min}–${ageRange.max}`}
            data={range(ageRange.min, ageRange.max)}
            {...form.getInputProps(`childAges.${childIndex}`)}
          />
        ))}
    </>
  );
}
