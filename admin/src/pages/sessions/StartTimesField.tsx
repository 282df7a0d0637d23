import { ActionIcon, Button, Group, Input } from "@mantine/core";
import { Plus, X } from "lucide-react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TimeField } from "@/forms/ParsedInputs";
import type { ApiForm } from "@/forms/useApiForm";
import type { SeriesValues } from "./seriesValues";

export function StartTimesField({ form }: { form: ApiForm<SeriesValues> }): ReactElement {
  const { t } = useTranslation();
  const paths = form.values.startTimes.map((_, index) => `startTimes.${index}`);
  return (
    <Input.Wrapper
      label={t("sessions.create.startTimes")}
      labelElement="div"
      error={form.errors.startTimes}
    >
      <Group gap="xs" align="flex-start">
        {paths.map((path, index) => {
          const name = `${t("sessions.startTime")} ${index + 1}`;
          return (
            <TimeField
              key={path}
              aria-label={name}
              w="8rem"
              autoFocus={index > 0}
              rightSectionWidth={44}
              rightSection={
                paths.length > 1 && (
                  <ActionIcon
                    variant="transparent"
                    aria-label={t("content.list.remove", { name })}
                    onClick={() => form.removeListItem("startTimes", index)}
                  >
                    <X size={16} />
                  </ActionIcon>
                )
              }
              {...form.getInputProps(path)}
            />
          );
        })}
        <Button
          variant="default"
          leftSection={<Plus size={18} />}
          onClick={() => form.insertListItem("startTimes", "")}
        >
          {t("sessions.create.addTime")}
        </Button>
      </Group>
    </Input.Wrapper>
  );
}
