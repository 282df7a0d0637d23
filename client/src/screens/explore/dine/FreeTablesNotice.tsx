import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { QueryErrorNotice } from "@/components/QueryErrorNotice";
import { Notice } from "@/ui/components/Notice";
import { spacing } from "@/ui/tokens";
import type { FreeTables } from "./useFreeTables";

/** Explains why the cards show no times, or tomorrow's. */
export function FreeTablesNotice({ tables }: { tables: FreeTables }): ReactElement | null {
  const { t } = useTranslation();
  const { query, isMovedToTomorrow, slotsByVenueId } = tables;

  if (query.isError && !query.isFetching) {
    return (
      <QueryErrorNotice
        title={t("explore.dine.timesFailed")}
        error={query.error}
        onRetry={query.refetch}
        style={styles.notice}
      />
    );
  }
  if (isMovedToTomorrow && slotsByVenueId?.size) {
    return <Notice message={t("explore.dine.movedToTomorrow")} style={styles.notice} />;
  }
  return null;
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.md },
});
