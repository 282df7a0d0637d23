import { Paper, SimpleGrid, Text } from "@mantine/core";
import type { MapImportReport } from "@meltem/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/Notice";
import { useFormatters } from "@/hooks/useFormatters";
import { getClosureName } from "../closures/closureDisplay";
import { WarningList } from "../WarningList";
import { describeFeature } from "./describeFeature";

const COUNT_FIELDS = [
  "nodeCount",
  "edgeCount",
  "areaCount",
  "attachedPoiCount",
  "retainedClosureCount",
] as const;
const WARNING_KINDS = ["removed", "shortened", "distant", "notStepFree", "skipped"] as const;

export function ImportReport({ report }: { report: MapImportReport }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const warnings = {
    removed: report.removedClosures.map(closure => ({
      id: closure.id,
      name: getClosureName(closure, t),
    })),
    shortened: report.shortenedClosures.map(closure => ({
      id: closure.id,
      name: getClosureName(closure, t),
    })),
    distant: report.distantPois.map(({ id, name, distanceMeters: meters }) => ({
      id,
      name:
        meters === null
          ? t("siteMap.report.noPathOnLevel", { name })
          : t("siteMap.report.distance", { name, meters }),
    })),
    notStepFree: report.poisWithoutStepFreeRoute,
    skipped: report.skippedFeatures.map(({ featureNumber, featureName, reason }) => ({
      id: featureNumber,
      name: `${describeFeature(featureNumber, featureName, t)}: ${t(`siteMap.report.skipReasons.${reason}`)}`,
    })),
  };
  return (
    <>
      <SimpleGrid cols={{ base: 2, sm: COUNT_FIELDS.length }} spacing="xs">
        {COUNT_FIELDS.map(field => (
          <Paper shadow="none" key={field} bg="gray.0" p="sm">
            <Text size="lg" fw={600}>
              {formatNumber(report[field])}
            </Text>
            <Text size="xs" c="dimmed">
              {t(`siteMap.report.counts.${field}`)}
            </Text>
          </Paper>
        ))}
      </SimpleGrid>
      {WARNING_KINDS.every(kind => warnings[kind].length === 0) && (
        <Notice tone="success">{t("siteMap.report.noWarnings")}</Notice>
      )}
      {WARNING_KINDS.map(kind => (
        <WarningList
          key={kind}
          title={t(`siteMap.report.${kind}.title`, {
            total: kind === "skipped" ? report.skippedFeatureCount : warnings[kind].length,
          })}
          description={t(`siteMap.report.${kind}.description`)}
          items={warnings[kind]}
        />
      ))}
    </>
  );
}
