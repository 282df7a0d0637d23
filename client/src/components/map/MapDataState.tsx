import MapIcon from "lucide-react-native/icons/map";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { useAmenitiesQuery, useVenuesQuery } from "@/hooks/catalogue";
import { useMapGraphQuery, usePois } from "@/hooks/map";
import { EmptyState } from "@/ui/components/EmptyState";
import { Screen } from "@/ui/components/Screen";
import { layout } from "@/ui/tokens";
import { QueryState } from "../QueryState";
import { MapSkeleton } from "./MapSkeleton";

type MapDataStateProps = {
  /** Shown above the loading, error and empty states. `children` draw their own. */
  header: ReactNode;
  children: ReactNode;
};

/** Renders `children` once the map has loaded and has at least one pin. */
export function MapDataState({ header, children }: MapDataStateProps): ReactElement {
  const { t } = useTranslation();
  const queries = [useMapGraphQuery(), useVenuesQuery(), useAmenitiesQuery()];
  const pois = usePois();
  const pendingQuery = queries.find(query => query.data === undefined);

  if (!pendingQuery && pois.length > 0) return <Screen>{children}</Screen>;

  function refetchQueries(): void {
    for (const query of queries) query.refetch();
  }

  return (
    <Screen>
      {header}
      {pendingQuery ? (
        <QueryState<unknown>
          query={pendingQuery}
          skeleton={<MapSkeleton />}
          onRetry={refetchQueries}
        >
          {() => null}
        </QueryState>
      ) : (
        <ScrollView contentContainerStyle={layout.content}>
          <EmptyState
            icon={MapIcon}
            title={t("map.empty.title")}
            message={t("map.empty.message")}
            action={{
              label: t("explore.empty.refresh"),
              loading: queries.some(query => query.isFetching),
              onPress: refetchQueries,
            }}
          />
        </ScrollView>
      )}
    </Screen>
  );
}
