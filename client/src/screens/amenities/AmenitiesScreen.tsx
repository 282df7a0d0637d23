import type { Amenity, AmenityKind } from "@meltem/api-client";
import { CommonActions, type StaticScreenProps, useNavigation } from "@react-navigation/native";
import Info from "lucide-react-native/icons/info";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { QueryState } from "@/components/QueryState";
import { ScreenHeader } from "@/components/ScreenHeader";
import { StaleDataBanner } from "@/components/StaleDataBanner";
import { useAmenitiesQuery } from "@/hooks/catalogue";
import { useSiteLocation } from "@/hooks/location";
import { useMapGraphQuery } from "@/hooks/map";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import { EmptyState } from "@/ui/components/EmptyState";
import { Screen } from "@/ui/components/Screen";
import { SkeletonList } from "@/ui/components/SkeletonList";
import { useBottomPadding } from "@/ui/hooks/useBottomPadding";
import { layout, spacing } from "@/ui/tokens";
import { AmenityCard } from "./AmenityCard";
import { AmenityChips } from "./AmenityChips";
import { NearestPanel } from "./NearestPanel";
import { listAmenityKinds, useAmenityList } from "./useAmenityList";
import { VisitFacts } from "./VisitFacts";

export function AmenitiesScreen({
  route,
}: StaticScreenProps<{ kind?: AmenityKind } | undefined>): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenHeader title={t("amenities.title")} />
      <QueryState
        query={useAmenitiesQuery()}
        skeleton={
          <SkeletonList
            variant="thumbnail"
            aria-label={t("common.loading")}
            style={layout.content}
          />
        }
      >
        {amenities => <AmenityList amenities={amenities} kind={route.params?.kind} />}
      </QueryState>
    </Screen>
  );
}

function AmenityList({
  amenities,
  kind,
}: {
  amenities: Amenity[];
  kind: AmenityKind | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bottomPadding = useBottomPadding();
  const amenitiesQuery = useAmenitiesQuery();
  const mapQuery = useMapGraphQuery();
  const pullToRefresh = usePullToRefresh(amenitiesQuery, mapQuery);
  const [isNearestFirst, setIsNearestFirst] = useState(false);
  const [fromId, setFromId] = useState<string>();
  const { location, requestLocation } = useSiteLocation(isNearestFirst && !fromId);
  const { items, from } = useAmenityList(amenities, { kind, isNearestFirst, fromId, location });

  function changeStart(poiId: string | undefined): void {
    setFromId(poiId);
    if (!poiId) requestLocation();
  }

  function toggleNearestFirst(): void {
    setIsNearestFirst(!isNearestFirst);
    if (!isNearestFirst) changeStart(fromId);
  }

  function changeKind(nextKind: AmenityKind | undefined): void {
    navigation.dispatch(CommonActions.setParams({ kind: nextKind }));
  }

  return (
    <>
      {amenities.length > 0 && (
        <AmenityChips
          kinds={listAmenityKinds(amenities)}
          selectedKind={kind}
          onKindChange={changeKind}
          isNearestFirst={isNearestFirst}
          onNearestPress={mapQuery.data?.edges.length ? toggleNearestFirst : undefined}
        />
      )}
      <FlatList
        {...pullToRefresh}
        // A new filter or order starts at the top.
        key={`${kind}:${isNearestFirst}`}
        data={items}
        keyExtractor={item => item.amenity.id}
        renderItem={({ item }) => <AmenityCard {...item} fromId={from?.poi?.id} />}
        contentContainerStyle={[styles.content, bottomPadding]}
        ListHeaderComponent={
          <View style={styles.header}>
            <StaleDataBanner query={amenitiesQuery} />
            {isNearestFirst ? (
              <NearestPanel
                from={from}
                location={location}
                requestLocation={requestLocation}
                onStartChange={changeStart}
              />
            ) : (
              <VisitFacts />
            )}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon={Info}
            title={t("amenities.empty.title")}
            message={t("amenities.empty.message")}
            action={
              amenities.length > 0
                ? { label: t("common.seeAll"), onPress: () => changeKind(undefined) }
                : { label: t("explore.empty.refresh"), onPress: pullToRefresh.onRefresh }
            }
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { ...layout.content, gap: spacing.md, paddingTop: spacing.xs },
  header: { gap: spacing.md },
});
