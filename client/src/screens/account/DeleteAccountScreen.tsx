import Archive from "lucide-react-native/icons/archive";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl, ScrollView } from "react-native";
import { CardSkeletons } from "@/components/CardSkeletons";
import { QueryState } from "@/components/QueryState";
import { SignedInScreen } from "@/components/SignedInScreen";
import { StaleDataBanner } from "@/components/StaleDataBanner";
import { findBlockingBookings } from "@/domain/bookings/accountDeletion";
import { useUpcomingBookingsQuery } from "@/hooks/bookings";
import { useNow } from "@/hooks/useNow";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import { Notice } from "@/ui/components/Notice";
import { layout } from "@/ui/tokens";
import { CancellableBookings } from "./CancellableBookings";
import { DeleteAccountFooter } from "./DeleteAccountFooter";
import { PastDeadlineBookings } from "./PastDeadlineBookings";
import { TopicCard } from "./TopicCard";

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useUpcomingBookingsQuery();
  const pullToRefresh = usePullToRefresh(query);
  const { cancellable, pastDeadline } = findBlockingBookings(query.data ?? [], useNow());
  const blockingCount = cancellable.length + pastDeadline.length;

  return (
    <SignedInScreen
      title={t("account.deletion.title")}
      prompt={{
        reason: "general",
        title: t("account.deletion.signedOutTitle"),
        message: t("account.deletion.signedOutMessage"),
      }}
    >
      <QueryState query={query} skeleton={<CardSkeletons rowCounts={[3, 2]} />}>
        {() => (
          <>
            <ScrollView
              contentContainerStyle={layout.content}
              refreshControl={<RefreshControl {...pullToRefresh} />}
            >
              <StaleDataBanner query={query} offlineMessage={t("common.offline.writeDisabled")} />
              {blockingCount > 0 && (
                <Notice
                  tone="warning"
                  title={t("account.deletion.blocked", { count: blockingCount })}
                  message={t("errors.account_has_future_bookings")}
                />
              )}
              {cancellable.length > 0 && <CancellableBookings bookings={cancellable} />}
              {pastDeadline.length > 0 && <PastDeadlineBookings bookings={pastDeadline} />}
              <TopicCard
                icon={Trash}
                color="danger"
                title={t("account.deletion.removed.title")}
                body={t("account.deletion.removed.body")}
              />
              <TopicCard
                icon={Archive}
                color="textSecondary"
                title={t("account.deletion.kept.title")}
                body={t("account.deletion.kept.body")}
              />
            </ScrollView>
            <DeleteAccountFooter isBlocked={blockingCount > 0} />
          </>
        )}
      </QueryState>
    </SignedInScreen>
  );
}
