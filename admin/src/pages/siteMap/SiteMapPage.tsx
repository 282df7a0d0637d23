import { Button, FileButton } from "@mantine/core";
import { getStaffMapGraph } from "@meltem/api-client";
import { useQuery } from "@tanstack/react-query";
import { MapIcon, Upload } from "lucide-react";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/EmptyState";
import { PageHeader } from "@/components/PageHeader";
import { QueryView } from "@/components/QueryView";
import { projectMap } from "@/domain/map/projectedMap";
import { RESELECTABLE_FILE_INPUT_PROPS } from "@/forms/fileInput";
import { useLocale } from "@/hooks/useLocale";
import { ClosureEditor, ClosureEditorSkeleton } from "./closures/ClosureEditor";
import { ImportDialog } from "./import/ImportDialog";

export function SiteMapPage(): ReactElement {
  const { t } = useTranslation();
  const [file, setFile] = useState<File | null>(null);
  const query = useQuery({
    queryKey: ["staffMapGraph", useLocale()],
    queryFn: async () => (await getStaffMapGraph()).data,
    select: projectMap,
  });
  const uploadButton = (
    <FileButton
      accept=".geojson,.json"
      inputProps={RESELECTABLE_FILE_INPUT_PROPS}
      onChange={setFile}
    >
      {buttonProps => (
        <Button
          {...buttonProps}
          variant={query.data ? "default" : undefined}
          leftSection={<Upload size={18} />}
        >
          {t("siteMap.upload")}
        </Button>
      )}
    </FileButton>
  );
  return (
    <>
      <PageHeader
        title={t("shell.sections.siteMap")}
        description={t("siteMap.description")}
        actions={uploadButton}
      />
      <QueryView query={query} skeleton={<ClosureEditorSkeleton />}>
        {map =>
          map ? (
            <ClosureEditor map={map} />
          ) : (
            <EmptyState
              icon={MapIcon}
              title={t("siteMap.empty.title")}
              description={t("siteMap.empty.description")}
              action={uploadButton}
            />
          )
        }
      </QueryView>
      {file && <ImportDialog file={file} onClose={() => setFile(null)} />}
    </>
  );
}
