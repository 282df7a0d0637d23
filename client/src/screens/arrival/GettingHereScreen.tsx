import type { Destination } from "@meltem/api-client";
import CarFront from "lucide-react-native/icons/car-front";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl } from "react-native";
import { QueryState } from "@/components/QueryState";
import { ScreenHeader } from "@/components/ScreenHeader";
import { StaleDataBanner } from "@/components/StaleDataBanner";
import { useAmenitiesQuery, useDestinationQuery } from "@/hooks/catalogue";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import { EmptyState } from "@/ui/components/EmptyState";
import { FormScrollView } from "@/ui/components/FormScrollView";
import { Screen } from "@/ui/components/Screen";
import { SkeletonList } from "@/ui/components/SkeletonList";
import { useBottomPadding } from "@/ui/hooks/useBottomPadding";
import { layout, spacing } from "@/ui/tokens";
import { AddressCard } from "./AddressCard";
import { ArrivalCard } from "./ArrivalCard";
import { DrivingCard } from "./DrivingCard";

export function GettingHereScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenHeader title={t("arrival.title")} />
      <QueryState
        query={useDestinationQuery()}
        skeleton={<SkeletonList aria-label={t("common.loading")} style={layout.content} />}
      >
        {destination => <ArrivalGuide destination={destination} />}
      </QueryState>
    </Screen>
  );
}

function ArrivalGuide({ destination }: { destination: Destination }): ReactElement {
  const { t } = useTranslation();
  const bottomPadding = useBottomPadding();
  const query = useDestinationQuery();
  const pullToRefresh = usePullToRefresh(query, useAmenitiesQuery());
  const { lat, lon, origins, arrivalOptions } = destination;
  const kinds = [...new Set(arrivalOptions.map(option => option.kind))];
  const position = lat === null || lon === null ? null : { lat, lon };

  return (
    <FormScrollView
      refreshControl={<RefreshControl {...pullToRefresh} />}
      contentContainerStyle={[layout.content, { gap: spacing.md }, bottomPadding]}
    >
      <StaleDataBanner query={query} />
      {position && (
        <>
          <AddressCard destination={destination} />
          <DrivingCard destination={position} origins={origins} />
        </>
      )}
      {kinds.map(kind => (
        <ArrivalCard
          key={kind}
          kind={kind}
          options={arrivalOptions.filter(option => option.kind === kind)}
        />
      ))}
      {!position && arrivalOptions.length === 0 && (
        <EmptyState
          icon={CarFront}
          title={t("arrival.empty.title")}
          message={t("arrival.empty.message")}
          action={{ label: t("explore.empty.refresh"), onPress: pullToRefresh.onRefresh }}
        />
      )}
    </FormScrollView>
  );
}
