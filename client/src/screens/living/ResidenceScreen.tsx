import type { ResidenceDetails, Venue } from "@meltem/api-client";
import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import Bath from "lucide-react-native/icons/bath";
import BedDouble from "lucide-react-native/icons/bed-double";
import Megaphone from "lucide-react-native/icons/megaphone";
import Navigation from "lucide-react-native/icons/navigation";
import Scaling from "lucide-react-native/icons/scaling";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { DetailQueryState } from "@/components/DetailQueryState";
import { DetailScreen } from "@/components/DetailScreen";
import { ShareButton } from "@/components/ShareButton";
import { ContactRows } from "@/components/venue/ContactRows";
import { OpeningBadge } from "@/components/venue/OpeningBadge";
import { OpeningHoursRow } from "@/components/venue/OpeningHoursRow";
import { SaveVenueButton } from "@/components/venue/SaveVenueButton";
import { VenueLocation } from "@/components/venue/VenueLocation";
import { joinFacts } from "@/domain/joinFacts";
import { useResidenceQuery } from "@/hooks/catalogue";
import { useOpeningLabels } from "@/hooks/useOpeningLabels";
import { useRequireSignIn } from "@/hooks/useRequireSignIn";
import { Button } from "@/ui/components/Button";
import { CheckList } from "@/ui/components/CheckList";
import { Footer } from "@/ui/components/Footer";
import { Notice } from "@/ui/components/Notice";
import { SectionHeader } from "@/ui/components/SectionHeader";
import { StatRow } from "@/ui/components/StatRow";
import { Text } from "@/ui/components/Text";

export function ResidenceScreen({ route }: StaticScreenProps<{ venueId: string }>): ReactElement {
  const query = useResidenceQuery(route.params.venueId);

  return (
    <DetailQueryState query={query}>
      {({ venue, residence }) => (
        <DetailScreen
          query={query}
          title={venue.name}
          photos={venue.photos}
          actions={
            <>
              <ShareButton message={venue.name} path={`residences/${venue.id}`} />
              <SaveVenueButton venue={venue} />
            </>
          }
          footer={<ResidenceFooter venueId={venue.id} />}
        >
          <ResidenceSummary venue={venue} residence={residence} />
          <VenueLocation venue={venue} />
          <SalesOffice venue={venue} />
        </DetailScreen>
      )}
    </DetailQueryState>
  );
}

type ResidenceSummaryProps = { venue: Venue; residence: ResidenceDetails };

function ResidenceSummary({ venue, residence }: ResidenceSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { sizeM2, bedrooms, bathrooms } = residence;
  const features = new Set([
    ...residence.features,
    ...venue.features.map(feature => t(`catalogue.features.${feature}`)),
  ]);

  return (
    <>
      <View>
        <Text role="heading" variant="title">
          {venue.name}
        </Text>
        <Text color="textSecondary">
          {joinFacts(t("catalogue.venueTypes.residence"), venue.locationName)}
        </Text>
      </View>
      <StatRow
        stats={[
          { icon: Scaling, label: t("living.size"), value: t("common.area", { size: sizeM2 }) },
          { icon: BedDouble, label: t("living.bedrooms"), value: String(bedrooms) },
          { icon: Bath, label: t("living.bathrooms"), value: String(bathrooms) },
        ]}
      />
      <Text>{venue.description}</Text>
      {venue.news ? <Notice icon={Megaphone} title={t("venue.news")} message={venue.news} /> : null}
      {features.size > 0 && (
        <>
          <SectionHeader title={t("living.features")} />
          <CheckList items={[...features]} />
        </>
      )}
    </>
  );
}

function SalesOffice({ venue }: { venue: Venue }): ReactElement {
  const { t } = useTranslation();
  const opening = useOpeningLabels(venue);

  return (
    <>
      <SectionHeader
        title={t("living.salesOffice")}
        trailing={<OpeningBadge opening={opening} />}
      />
      <View>
        {opening && <OpeningHoursRow schedule={venue} />}
        <ContactRows phone={venue.phone} email={venue.email} />
      </View>
    </>
  );
}

function ResidenceFooter({ venueId }: { venueId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn("enquiry");

  return (
    <Footer>
      <Button
        variant="secondary"
        icon={Navigation}
        label={t("directions.title")}
        onPress={() => navigation.navigate("Directions", { toId: venueId })}
      />
      <Button
        label={t("living.enquire")}
        onPress={() => requireSignIn(() => navigation.navigate("NewEnquiry", { venueId }))}
      />
    </Footer>
  );
}
