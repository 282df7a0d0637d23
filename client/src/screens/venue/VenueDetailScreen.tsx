import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { QueryState } from "@/components/QueryState";
import { useVenueQuery } from "@/hooks/catalogue";
import { useResolvePhoto } from "@/hooks/useResolvePhoto";
import { HeroScreen } from "@/ui/components/HeroScreen";
import { Skeleton } from "@/ui/components/Skeleton";
import { Text } from "@/ui/components/Text";

export function VenueDetailScreen({ route }: StaticScreenProps<{ venueId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const resolvePhoto = useResolvePhoto();
  const query = useVenueQuery(route.params.venueId);
  const name = query.data?.name ?? "";
  const photos = query.data?.photos.map(photo => ({ ...resolvePhoto(photo, "full"), alt: name }));

  return (
    <HeroScreen
      title={name}
      backLabel={t("common.back")}
      onBack={navigation.goBack}
      photos={photos ?? []}
    >
      <QueryState query={query} skeleton={<Skeleton />}>
        {venue => (
          <>
            <Text role="heading" variant="title">
              {venue.name}
            </Text>
            <Text>{venue.description}</Text>
          </>
        )}
      </QueryState>
    </HeroScreen>
  );
}
