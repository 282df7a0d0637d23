import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import { SkeletonList } from "@/ui/components/SkeletonList";
import { useBottomPadding } from "@/ui/hooks/useBottomPadding";
import { layout, spacing } from "@/ui/tokens";
import { CardList } from "./CardList";
import { QueryState } from "./QueryState";
import { StaleDataBanner } from "./StaleDataBanner";

type QueryListProps<Item> = {
  query: UseQueryResult<Item[]>;
  /** Shown only above a list that has items. */
  header?: ReactNode;
  emptyState: ReactElement;
  renderItem(item: Item): ReactElement;
};

export function QueryList<Item extends { id: string }>({
  query,
  header,
  emptyState,
  renderItem,
}: QueryListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const pullToRefresh = usePullToRefresh(query);
  const bottomPadding = useBottomPadding();

  return (
    <QueryState
      query={query}
      skeleton={
        <SkeletonList variant="thumbnail" aria-label={t("common.loading")} style={layout.content} />
      }
    >
      {items => (
        <CardList
          {...pullToRefresh}
          data={items}
          renderItem={({ item }) => renderItem(item)}
          contentContainerStyle={[styles.content, bottomPadding]}
          ListHeaderComponent={
            <>
              <StaleDataBanner query={query} style={styles.banner} />
              {items.length > 0 && header}
            </>
          }
          ListEmptyComponent={emptyState}
        />
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: spacing.md },
  banner: { marginBottom: spacing.lg },
});
