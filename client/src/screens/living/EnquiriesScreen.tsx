import MessagesSquare from "lucide-react-native/icons/messages-square";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { CardList } from "@/components/CardList";
import { QueryState } from "@/components/QueryState";
import { SignedInScreen } from "@/components/SignedInScreen";
import { StaleDataBanner } from "@/components/StaleDataBanner";
import { useEnquiriesQuery } from "@/hooks/enquiries";
import { useOpenExplore } from "@/hooks/navigation";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import { EmptyState } from "@/ui/components/EmptyState";
import { SkeletonList } from "@/ui/components/SkeletonList";
import { useBottomPadding } from "@/ui/hooks/useBottomPadding";
import { layout, spacing } from "@/ui/tokens";
import { EnquiryCard } from "./EnquiryCard";

export function EnquiriesScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <SignedInScreen
      title={t("living.enquiries.title")}
      prompt={{
        reason: "general",
        title: t("living.enquiries.signedOutTitle"),
        message: t("living.enquiries.signedOutMessage"),
      }}
    >
      <EnquiryList />
    </SignedInScreen>
  );
}

function EnquiryList(): ReactElement {
  const { t } = useTranslation();
  const bottomPadding = useBottomPadding();
  const openExplore = useOpenExplore();
  const query = useEnquiriesQuery();
  const pullToRefresh = usePullToRefresh(query);

  return (
    <QueryState
      query={query}
      skeleton={
        <SkeletonList aria-label={t("common.loading")} variant="thumbnail" style={layout.content} />
      }
    >
      {enquiries => (
        <>
          <StaleDataBanner query={query} style={styles.banner} />
          <CardList
            {...pullToRefresh}
            data={enquiries}
            renderItem={({ item }) => <EnquiryCard enquiry={item} />}
            ListEmptyComponent={
              <EmptyState
                icon={MessagesSquare}
                title={t("living.enquiries.emptyTitle")}
                message={t("living.enquiries.emptyMessage")}
                action={{
                  label: t("living.enquiries.browse"),
                  onPress: () => openExplore("living"),
                }}
              />
            }
            contentContainerStyle={{ paddingTop: spacing.sm, ...bottomPadding }}
          />
        </>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginBottom: spacing.xs },
});
