import { Group, Radio } from "@mantine/core";
import { zBookingKind } from "@meltem/api-client/zod";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BOOKING_KIND_STYLES } from "@/components/bookingKindStyles";
import { SearchableSelect } from "@/components/SearchableSelect";
import { getDefaultChoice, listOfferKinds, type Offer, type OfferChoice } from "./offers";
import type { SelectionForm } from "./SelectionForm";

interface OfferFieldsProps {
  form: SelectionForm;
  offers: Offer[];
  onChange: (choice: OfferChoice) => void;
}

export function OfferFields({ form, offers, onChange }: OfferFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { kind } = form.values;
  const kinds = listOfferKinds(offers);
  return (
    <>
      {kinds.length > 1 && (
        <Radio.Group
          label={t("bookings.fields.kind")}
          value={kind}
          onChange={value => onChange(getDefaultChoice(zBookingKind.parse(value), offers))}
        >
          <Group gap="xs">
            {kinds.map(value => {
              const { icon: Icon, color } = BOOKING_KIND_STYLES[value];
              return (
                <Radio.Card key={value} value={value} flex="1 1 auto" w="auto" px="sm" mih={44}>
                  <Group component="span" gap="xs" justify="center" fz="sm" fw={600}>
                    <Icon size={18} color={`var(--mantine-color-${color}-filled)`} />
                    {t(`bookings.kinds.${value}`)}
                  </Group>
                </Radio.Card>
              );
            })}
          </Group>
        </Radio.Group>
      )}
      <SearchableSelect
        key={kind}
        label={t(`bookings.create.offers.${kind}`)}
        placeholder={t("bookings.create.chooseOffer")}
        data={offers
          .filter(offer => offer.kind === kind)
          .map(({ id, name }) => ({ value: id, label: name }))}
        {...form.getInputProps("offerId")}
        onChange={offerId => onChange({ kind, offerId })}
      />
    </>
  );
}
