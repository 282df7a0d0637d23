import type { UseQueryResult } from "@tanstack/react-query";
import type { LucideIcon } from "lucide-react-native";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import SearchX from "lucide-react-native/icons/search-x";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { useIsOffline } from "@/hooks/useIsOffline";
import { getErrorCode } from "@/services/ApiError";
import { getErrorMessage } from "@/services/getErrorMessage";
import type { Action } from "@/ui/components/Button";
import { EmptyState } from "@/ui/components/EmptyState";
import { Notice } from "@/ui/components/Notice";
import { useAnnouncement } from "@/ui/hooks/useAnnouncement";
import { type Tone, tones } from "@/ui/tokens";

type QueryStateProps<Data> = {
  /** Null data means that the item does not exist. */
  query: UseQueryResult<Data | null>;
  skeleton: ReactNode;
  /** Replaces the refetch of `query`, where one tap should retry several queries. */
  onRetry?: () => void;
  /** For one section of a screen, where a failure is a notice and not a page. */
  inline?: boolean;
  notFoundAction?: Action;
  children(data: Data): ReactNode;
};

type FailureProps = {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
  action?: Action;
};

/** Renders the content whenever there is data, even stale; otherwise the reason there is none. */
export function QueryState<Data>({
  query,
  skeleton,
  onRetry,
  inline = false,
  notFoundAction,
  children,
}: QueryStateProps<Data>): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const Failure = inline ? Notice : FailurePage;

  if (query.data !== undefined && query.data !== null) return children(query.data);

  if (isOffline) {
    return (
      <Failure
        icon={WifiOff}
        // A neutral notice would vanish on the grey page.
        tone={inline ? "warning" : "neutral"}
        title={t("common.offline.title")}
        message={t("common.offline.message")}
      />
    );
  }

  // A refetch may still find an item that is newer than the cache.
  const isMissing = query.data === null && query.isSuccess && !query.isFetching;
  const errorCode = getErrorCode(query.error);
  // A read is invalid only if its link is malformed, which no retry can correct.
  if (isMissing || errorCode === "not_found" || errorCode === "invalid_request") {
    return (
      <Failure
        icon={SearchX}
        tone="neutral"
        title={t("common.notFound")}
        message={t("errors.not_found")}
        action={notFoundAction}
      />
    );
  }

  if (query.isError) {
    return (
      <Failure
        icon={CloudAlert}
        tone="danger"
        title={t("common.loadFailed")}
        message={getErrorMessage(query.error, t)}
        action={{ label: t("common.retry"), onPress: onRetry ?? query.refetch }}
      />
    );
  }

  return skeleton;
}

function FailurePage({ tone, ...props }: FailureProps): ReactElement {
  useAnnouncement(props.title);

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <EmptyState {...props} iconColor={tones[tone].foreground} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
