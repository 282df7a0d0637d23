import { Button, Group, Stack, Text } from "@mantine/core";
import { importMap, previewMapImport } from "@meltem/api-client";
import { useMutation, useQuery } from "@tanstack/react-query";
import { type ReactElement, useId } from "react";
import { useTranslation } from "react-i18next";
import { BlockSkeleton } from "@/components/BlockSkeleton";
import { Dialog } from "@/components/Dialog";
import { MapCanvas } from "@/components/map/MapCanvas";
import { showSuccessToast } from "@/core/toasts";
import { projectMap } from "@/domain/map/projectedMap";
import { UPLOAD_TIMEOUT_MS } from "@/forms/fileInput";
import footerClasses from "@/forms/footers.module.css";
import { ImportError } from "./ImportError";
import { ImportReport } from "./ImportReport";

const MAP_HEIGHT = { base: 240, sm: 340 };

export function ImportDialog({ file, onClose }: { file: File; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const request = { body: { file }, timeout: UPLOAD_TIMEOUT_MS };
  const {
    data: preview,
    error,
    isPending,
  } = useQuery({
    queryKey: ["mapImportPreview", useId()],
    queryFn: async () => {
      const { report, graph } = (await previewMapImport(request)).data;
      return { report, map: projectMap(graph) };
    },
    // A refetch would upload the file again.
    staleTime: "static",
    gcTime: 0,
  });
  const mutation = useMutation({
    mutationFn: () => importMap(request),
    onSuccess: () => {
      showSuccessToast(t("siteMap.import.success"));
      onClose();
    },
    meta: { showsErrorInline: true },
  });

  return (
    <Dialog
      title={t("siteMap.import.title", { name: file.name })}
      size={error ? "lg" : 920}
      onClose={onClose}
    >
      <Stack>
        {isPending && <BlockSkeleton h={MAP_HEIGHT} />}
        {error && <ImportError error={error} />}
        {preview?.map && (
          <MapCanvas map={preview.map} label={t("siteMap.import.mapLabel")} height={MAP_HEIGHT} />
        )}
        {preview && <ImportReport report={preview.report} />}
      </Stack>
      <Stack gap="sm" className={footerClasses.dialogFooter}>
        {mutation.error && <ImportError error={mutation.error} />}
        <Group justify="flex-end" gap="xs">
          <Text size="sm" c="dimmed" flex="1 1 14rem">
            {error ? t("siteMap.import.unchanged") : t("siteMap.import.consequence")}
          </Text>
          <Button variant="default" onClick={onClose}>
            {error ? t("common.close") : t("common.cancel")}
          </Button>
          {!error && (
            <Button
              disabled={!preview}
              loading={mutation.isPending}
              onClick={() => mutation.mutate()}
            >
              {t("siteMap.import.apply")}
            </Button>
          )}
        </Group>
      </Stack>
    </Dialog>
  );
}
