import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SECTION_ICONS } from "@/components/categoryIcons";
import { QueryErrorNotice } from "@/components/QueryErrorNotice";
import type { StaySearch } from "@/hooks/useStaySearch";
import { ListCard } from "@/ui/components/ListCard";
import { ListRow } from "@/ui/components/ListRow";
import { Notice } from "@/ui/components/Notice";
import { spacing } from "@/ui/tokens";

/** Links to the free rooms of all hotels, or explains why they are unknown. */
export function AvailabilitySummary({ search }: { search: StaySearch }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { datesError, query, params } = search;

  if (datesError) return <Notice tone="danger" message={datesError} style={styles.summary} />;
  if (query.isError && !query.isFetching) {
    return (
      <QueryErrorNotice
        title={t("stay.section.searchFailed")}
        error={query.error}
        onRetry={query.refetch}
        style={styles.summary}
      />
    );
  }
  if (!query.data?.length) return null;

  return (
    <View style={styles.summary}>
      <ListCard>
        <ListRow
          icon={SECTION_ICONS.stay}
          iconColor="stay"
          title={t("stay.section.availableCount", { count: query.data.length })}
          subtitle={t("stay.section.seeAllRooms")}
          onPress={() => navigation.navigate("RoomResults", params)}
        />
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { marginBottom: spacing.md },
});
