import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { listRoomTypes } from "@/domain/stay/roomTypes";
import type { StayParty } from "@/domain/stay/stayRules";
import { useDestinationQuery, useVenuesQuery } from "@/hooks/catalogue";
import { Button } from "@/ui/components/Button";
import { Divider } from "@/ui/components/Divider";
import { Notice } from "@/ui/components/Notice";
import { Sheet } from "@/ui/components/Sheet";
import { Stepper } from "@/ui/components/Stepper";

type StayGuestsSheetProps = {
  value: StayParty;
  onChange(party: StayParty): void;
  onClose(): void;
};

/** Mount it to open it. The selection is a draft until the visitor applies it. */
export function StayGuestsSheet({ value, onChange, onClose }: StayGuestsSheetProps): ReactElement {
  const { t } = useTranslation();
  const [adults, setAdults] = useState(value.adults);
  const [children, setChildren] = useState(value.children);
  const limits = useDestinationQuery().data?.limits;
  const roomTypes = listRoomTypes(useVenuesQuery().data ?? []);
  const maxGuests = Math.max(0, ...roomTypes.map(roomType => roomType.maxGuests));

  function applyParty(): void {
    onChange({ adults, children });
    onClose();
  }

  return (
    <Sheet
      visible
      title={t("stay.guests.title")}
      closeLabel={t("common.close")}
      onClose={onClose}
      footer={<Button label={t("common.done")} onPress={applyParty} />}
    >
      <Stepper
        label={t("stay.guests.adults")}
        hint={limits && t("stay.guests.adultsHint", { age: limits.maxChildAgeYears + 1 })}
        value={adults}
        min={1}
        max={maxGuests - children}
        decrementLabel={t("stay.guests.removeAdult")}
        incrementLabel={t("stay.guests.addAdult")}
        onChange={setAdults}
      />
      <Divider />
      <Stepper
        label={t("stay.guests.children")}
        hint={limits && t("stay.guests.childrenHint", { age: limits.maxChildAgeYears })}
        value={children}
        min={0}
        max={maxGuests - adults}
        decrementLabel={t("stay.guests.removeChild")}
        incrementLabel={t("stay.guests.addChild")}
        onChange={setChildren}
      />
      {maxGuests > 0 && <Notice tone="neutral" message={t("stay.guests.limit", { maxGuests })} />}
    </Sheet>
  );
}
