import type { UseQueryResult } from "@tanstack/react-query";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import SearchX from "lucide-react-native/icons/search-x";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ComponentProps, ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { useIsOffline } from "@/hooks/useIsOffline";
import { getErrorCode } from "@/services/ApiError";
import { getErrorMessage } from "@/services/getErrorMessage";
import { EmptyState } from "@/ui/components/EmptyState";
import { useAnnouncement } from "@/ui/hooks/useAnnouncement";

type QueryStateProps<Data> = {
  /** Null data means that the item does not exist. */
  query: UseQueryResult<Data | null>;
  skeleton: ReactNode;
  /** Replaces the refetch of `query`, where one tap should retry several queries. */
  onRetry?: () => void;
  children(data: Data): ReactNode;
};

/** Renders the content whenever there is data, even stale; otherwise the reason there is none. */
export function QueryState<Data>({
  query,
  skeleton,
  onRetry,
  children,
}: QueryStateProps<Data>): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  if (query.data !== undefined && query.data !== null) return children(query.data);

  if (isOffline) {
    return (
      <LoadFailure
        icon={WifiOff}
        iconColor="textSecondary"
        title={t("common.offline.title")}
        message={t("common.offline.message")}
      />
    );
  }

  // A refetch may still find an item that is newer than the cache.
  const isMissing = query.data === null && query.isSuccess && !query.isFetching;
  if (isMissing || getErrorCode(query.error) === "not_found") {
    return (
      <LoadFailure
        icon={SearchX}
        iconColor="textSecondary"
        title={t("common.notFound")}
        message={t("errors.not_found")}
      />
    );
  }

  if (query.isError) {
    return (
      <LoadFailure
        icon={CloudAlert}
        iconColor="danger"
        title={t("common.loadFailed")}
        message={getErrorMessage(query.error, t)}
        action={{ label: t("common.retry"), onPress: onRetry ?? query.refetch }}
      />
    );
  }

  return skeleton;
}

function LoadFailure(props: ComponentProps<typeof EmptyState>): ReactElement {
  useAnnouncement(props.title);

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <EmptyState {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
