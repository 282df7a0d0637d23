import { Group, SimpleGrid } from "@mantine/core";
import { createMapClosure, type MapPoi, previewMapClosure } from "@meltem/api-client";
import { zCreateMapClosureRequest } from "@meltem/api-client/zod";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BlockSkeleton } from "@/components/BlockSkeleton";
import { DateField } from "@/components/DateField";
import { Notice } from "@/components/Notice";
import { QueryView } from "@/components/QueryView";
import { getIstanbulDate } from "@/domain/time";
import { FormDialog } from "@/forms/FormDialog";
import { LocalizedTextInput } from "@/forms/LocalizedTextInput";
import { TimeField } from "@/forms/ParsedInputs";
import { type ApiForm, useApiForm } from "@/forms/useApiForm";
import { WarningList } from "../WarningList";
import { type ClosureValues, EMPTY_CLOSURE, hasValidEnd, toClosureRequest } from "./closureValues";

interface ClosureDialogProps {
  name: string;
  edgeIds: string[];
  onCreate: () => void;
  onClose: () => void;
}

export function ClosureDialog({
  name,
  edgeIds,
  onCreate,
  onClose,
}: ClosureDialogProps): ReactElement {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: zCreateMapClosureRequest,
    initialValues: EMPTY_CLOSURE,
    toRequest: values => toClosureRequest(edgeIds, values),
    sendRequest: body => createMapClosure({ body }),
    successMessage: t("siteMap.close.success"),
    onSuccess: () => {
      onCreate();
      onClose();
    },
  });

  const { startsAt, endsAt } = toClosureRequest(edgeIds, form.values);
  const scope = { edgeIds, startsAt, endsAt };
  const isPeriodValid =
    zCreateMapClosureRequest.safeParse(scope).success && hasValidEnd(scope, new Date());
  const impactQuery = useQuery({
    queryKey: ["mapClosureImpact", scope],
    queryFn: async () => (await previewMapClosure({ body: scope })).data.poisLosingStepFreeAccess,
    enabled: isPeriodValid,
    // Other closures change the answer, so an earlier one must never be shown.
    gcTime: 0,
  });

  return (
    <FormDialog
      title={t("siteMap.close.title", { name })}
      submitLabel={t("siteMap.close.confirm")}
      isDestructive
      isSubmitDisabled={!isPeriodValid || !impactQuery.data}
      form={form}
      onClose={onClose}
    >
      <SimpleGrid cols={{ base: 1, sm: 2 }}>
        <DateTimeFields form={form} path="startsAt" />
        <DateTimeFields form={form} path="endsAt" />
      </SimpleGrid>
      {isPeriodValid ? (
        <QueryView query={impactQuery} skeleton={<BlockSkeleton h={78} />}>
          {pois => <ClosureImpact pois={pois} />}
        </QueryView>
      ) : (
        <Notice tone="error">{t("siteMap.close.invalidPeriod")}</Notice>
      )}
      <LocalizedTextInput
        form={form}
        path="reason"
        label={t("siteMap.close.reason")}
        description={t("siteMap.close.reasonHint")}
      />
    </FormDialog>
  );
}

function DateTimeFields({
  form,
  path,
}: {
  form: ApiForm<ClosureValues>;
  path: "startsAt" | "endsAt";
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Group gap="xs" align="flex-end" wrap="nowrap">
      <DateField
        flex={1}
        label={t(`siteMap.close.${path}.date`)}
        placeholder={t(`siteMap.close.${path}.placeholder`)}
        clearable
        minDate={getIstanbulDate(new Date())}
        {...form.getInputProps(`${path}.date`)}
      />
      {form.values[path].date && (
        <TimeField
          w="5rem"
          aria-label={t(`siteMap.close.${path}.time`)}
          {...form.getInputProps(`${path}.time`)}
        />
      )}
    </Group>
  );
}

function ClosureImpact({ pois }: { pois: MapPoi[] }): ReactElement {
  const { t } = useTranslation();
  if (pois.length === 0) {
    return (
      <Notice tone="success" title={t("siteMap.impact.noneTitle")}>
        {t("siteMap.impact.noneDescription")}
      </Notice>
    );
  }
  return (
    <WarningList
      title={t("siteMap.impact.title", { count: pois.length })}
      description={t("siteMap.impact.description")}
      items={pois}
    />
  );
}
