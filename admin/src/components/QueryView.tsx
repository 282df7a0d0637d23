import { Button, Group, Stack } from "@mantine/core";
import { CloudAlert } from "lucide-react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { describeError } from "@/core/problems";
import { EmptyState } from "./EmptyState";
import { ListSkeleton } from "./ListSkeleton";
import { Notice } from "./Notice";

interface QueryViewProps<Data> {
  query: {
    data: Data | undefined;
    error: Error | null;
    isFetching: boolean;
    refetch: () => unknown;
  };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a query's skeleton, error or data. The data stays on screen when a refresh fails. */
export function QueryView<Data>({
  query,
  skeleton = <ListSkeleton />,
  children,
}: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  const { data, error } = query;
  const retryButton = (
    <Button variant="default" loading={query.isFetching} onClick={() => query.refetch()}>
      {t("common.retry")}
    </Button>
  );

  if (data !== undefined) {
    return (
      <Stack>
        {error && (
          <Notice tone="warning" title={t("errors.refreshFailed")}>
            <Group justify="space-between">
              {describeError(error)}
              {retryButton}
            </Group>
          </Notice>
        )}
        {children(data)}
      </Stack>
    );
  }
  if (error) {
    return (
      <div role="alert">
        <EmptyState
          icon={CloudAlert}
          color="red"
          title={t("errors.loadFailed")}
          description={describeError(error)}
          action={retryButton}
        />
      </div>
    );
  }
  return skeleton;
}
