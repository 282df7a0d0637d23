import { Button, Group, Progress, Text } from "@mantine/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/Notice";
import classes from "./PhotoEditor.module.css";
import type { FailedUpload, PendingUpload } from "./usePhotoUploads";

export function UploadProgress({
  upload: { file, percent },
}: {
  upload: PendingUpload;
}): ReactElement {
  const { t } = useTranslation();
  const isSent = percent === 100;
  return (
    <li className={classes.upload}>
      <Text size="sm" fw={600} truncate>
        {file.name}
      </Text>
      <Progress
        value={percent}
        animated={isSent}
        aria-label={t("photos.uploading", { name: file.name })}
      />
      <Text size="xs" c="dimmed">
        {isSent ? t("photos.processing") : t("photos.progress", { percent })}
      </Text>
    </li>
  );
}

interface UploadFailureProps {
  upload: FailedUpload;
  onRetry: () => void;
  onDismiss: () => void;
}

export function UploadFailure({ upload, onRetry, onDismiss }: UploadFailureProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice tone="error">
      <Group gap="xs">
        <div className={classes.failureText}>
          <Text size="sm" fw={600} c="red">
            {t("photos.failed", { name: upload.file.name })}
          </Text>
          {upload.message}
        </div>
        {upload.isRetryable && (
          <Button variant="default" onClick={onRetry}>
            {t("common.retry")}
          </Button>
        )}
        <Button variant="default" onClick={onDismiss}>
          {t("photos.dismiss")}
        </Button>
      </Group>
    </Notice>
  );
}
