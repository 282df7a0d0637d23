import { Badge, Button, Group, Paper, Stack, Text } from "@mantine/core";
import { endMapClosure, type StaffMapClosure } from "@meltem/api-client";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/components/ConfirmDialog";
import { Notice } from "@/components/Notice";
import { showSuccessToast } from "@/core/toasts";
import { useFormatters } from "@/hooks/useFormatters";
import { useLocale } from "@/hooks/useLocale";
import { EDGE_STATUS_COLORS, getClosureName, getClosureStatus } from "./closureDisplay";

export function ClosureList({ closures }: { closures: StaffMapClosure[] }): ReactNode {
  const { t } = useTranslation();
  if (closures.length === 0) return <Notice tone="success">{t("siteMap.closures.none")}</Notice>;
  return closures.map(closure => <ClosureItem key={closure.id} closure={closure} />);
}

function ClosureItem({ closure }: { closure: StaffMapClosure }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { formatDateTime } = useFormatters();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, startsAt, endsAt, reason } = closure;
  const name = getClosureName(closure, t);
  const status = getClosureStatus(closure, new Date());
  const mutation = useMutation({
    mutationFn: () => endMapClosure({ path: { id } }),
    onSuccess: () => {
      showSuccessToast(t("siteMap.end.success"));
      setIsConfirming(false);
    },
  });
  return (
    <Paper shadow="none" role="group" aria-label={name} withBorder p="sm">
      <Stack gap={4}>
        <Group justify="space-between" gap={4}>
          <Text size="sm" fw={600}>
            {name}
          </Text>
          <Badge color={EDGE_STATUS_COLORS[status]}>{t(`siteMap.statuses.${status}`)}</Badge>
        </Group>
        {reason && <Text size="sm">{reason[locale]}</Text>}
        <Text size="xs" c="dimmed">
          {formatDateTime(startsAt)} –{" "}
          {endsAt ? formatDateTime(endsAt) : t("siteMap.closures.noEnd")}
        </Text>
        <Button variant="default" mt={4} onClick={() => setIsConfirming(true)}>
          {t(`siteMap.end.${status}.action`)}
        </Button>
      </Stack>
      {isConfirming && (
        <ConfirmDialog
          title={t(`siteMap.end.${status}.title`, { name })}
          confirmLabel={t(`siteMap.end.${status}.action`)}
          isPending={mutation.isPending}
          onConfirm={() => mutation.mutate()}
          onClose={() => setIsConfirming(false)}
        >
          {t("siteMap.end.description")}
        </ConfirmDialog>
      )}
    </Paper>
  );
}
