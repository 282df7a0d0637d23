import { Text } from "@mantine/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ErrorNotice } from "@/components/ErrorNotice";
import { Notice } from "@/components/Notice";
import { getProblem } from "@/core/problems";
import { describeFeature } from "./describeFeature";

const REASONS = [
  "file_too_large",
  "invalid_encoding",
  "invalid_json",
  "not_feature_collection",
  "unsupported_crs",
  "invalid_feature",
  "invalid_level",
  "text_too_long",
  "too_many_positions",
  "no_paths",
] as const;

export function ImportError({ error }: { error: Error }): ReactElement {
  const { t } = useTranslation();
  const problem = getProblem(error);
  const reason =
    problem?.code === "payload_too_large"
      ? "file_too_large"
      : REASONS.find(candidate => candidate === problem?.reason);
  if (!problem || !reason) return <ErrorNotice error={error} />;

  return (
    <Notice tone="error" title={t("siteMap.import.refused")}>
      {problem.featureNumber && (
        <Text size="sm" fw={600}>
          {describeFeature(problem.featureNumber, problem.featureName, t)}
        </Text>
      )}
      {t(`siteMap.import.reasons.${reason}`)}
    </Notice>
  );
}
