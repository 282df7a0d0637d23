import type { BookingLimits, Event } from "@meltem/api-client";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ChildAgeFields } from "@/components/event/ChildAgeFields";
import { type ChildAge, hasAgeRange, isAgeInRange, isChildrenOnly } from "@/domain/events/ageRange";
import { formatAgeRange, joinAges } from "@/domain/events/eventLabels";
import { type Party, resizeChildAges } from "@/domain/events/party";
import { childAgesAtom } from "@/state/childAges";
import { Notice } from "@/ui/components/Notice";
import { Stepper } from "@/ui/components/Stepper";
import { spacing } from "@/ui/tokens";

type PartyFieldsProps = {
  event: Event;
  limits: BookingLimits;
  /** Of the selected session, if known. */
  remainingCapacity: number | undefined;
  party: Party;
  onChange(party: Party): void;
};

export function PartyFields({
  event,
  limits,
  remainingCapacity,
  party,
  onChange,
}: PartyFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { adultCount, childAges } = party;
  // In a sold-out session the party can still grow, because "Notify me" waits for its size.
  const maxGuestCount = Math.min(limits.maxSessionGuests, remainingCapacity || Infinity);
  const admitsChildren = (event.ageMin ?? 0) <= limits.maxChildAgeYears;

  return (
    <View style={styles.fields}>
      {!isChildrenOnly(event) && (
        <Stepper
          label={t("events.party.adults")}
          hint={t("events.party.maxGuests", { max: limits.maxSessionGuests })}
          value={adultCount}
          min={childAges.length > 0 ? 0 : 1}
          max={maxGuestCount - childAges.length}
          decrementLabel={t("events.party.removeAdult")}
          incrementLabel={t("events.party.addAdult")}
          onChange={count => onChange({ ...party, adultCount: count })}
        />
      )}
      {admitsChildren && (
        <Stepper
          label={t("events.party.children")}
          hint={
            isChildrenOnly(event)
              ? t("events.party.childrenOnly")
              : formatAgeRange(
                  { ageMin: event.ageMin, ageMax: event.ageMax ?? limits.maxChildAgeYears },
                  t,
                )
          }
          value={childAges.length}
          min={adultCount > 0 ? 0 : 1}
          max={maxGuestCount - adultCount}
          decrementLabel={t("events.party.removeChild")}
          incrementLabel={t("events.party.addChild")}
          onChange={count => onChange({ ...party, childAges: resizeChildAges(childAges, count) })}
        />
      )}
      {hasAgeRange(event) && childAges.length > 0 && (
        <>
          <ChildAgeFields
            ages={childAges}
            range={event}
            onChange={ages => onChange({ ...party, childAges: ages })}
          />
          <OmittedChildrenNotice event={event} childAges={childAges} />
        </>
      )}
    </View>
  );
}

type OmittedChildrenNoticeProps = { event: Event; childAges: ChildAge[] };

/** Says why a child whose age the phone remembers is not in the party. */
function OmittedChildrenNotice({
  event,
  childAges,
}: OmittedChildrenNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const omittedAges = useAtomValue(childAgesAtom).filter(
    age => !isAgeInRange(age, event) && !childAges.includes(age),
  );
  if (omittedAges.length === 0) return null;

  const values = {
    count: omittedAges.length,
    ages: joinAges(omittedAges, t),
    range: formatAgeRange(event, t),
  };
  return <Notice tone="neutral" message={t("events.party.omittedAges", values)} />;
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
});
