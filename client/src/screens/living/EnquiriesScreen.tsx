import { useNavigation } from "@react-navigation/native";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CardList } from "@/components/CardList";
import { QueryState } from "@/components/QueryState";
import { SignedOutPrompt } from "@/components/SignedOutPrompt";
import { StaleDataBanner } from "@/components/StaleDataBanner";
import { useEnquiriesQuery } from "@/hooks/enquiries";
import { useIsSignedIn } from "@/hooks/session";
import { useOpenExplore } from "@/hooks/useOpenExplore";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import { BackHeader } from "@/ui/components/BackHeader";
import { EmptyState } from "@/ui/components/EmptyState";
import { Screen } from "@/ui/components/Screen";
import { SkeletonList } from "@/ui/components/SkeletonList";
import { layout, spacing } from "@/ui/tokens";
import { EnquiryCard } from "./EnquiryCard";

export function EnquiriesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();

  return (
    <Screen>
      <BackHeader
        title={t("living.enquiries.title")}
        backLabel={t("common.back")}
        onBack={navigation.goBack}
      />
      {isSignedIn ? (
        <EnquiryList />
      ) : (
        <SignedOutPrompt
          reason="general"
          title={t("living.enquiries.signedOutTitle")}
          message={t("living.enquiries.signedOutMessage")}
        />
      )}
    </Screen>
  );
}

function EnquiryList(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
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
            contentContainerStyle={{
              paddingTop: spacing.sm,
              paddingBottom: spacing.lg + insets.bottom,
            }}
          />
        </>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginBottom: spacing.xs },
});
