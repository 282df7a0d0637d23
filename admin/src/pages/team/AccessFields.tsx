import { Group, MultiSelect, Radio, Stack, Text } from "@mantine/core";
import type { GetInputPropsReturnType } from "@mantine/form";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { filterOptions } from "@/components/filterOptions";
import { STAFF_ROLES } from "@/domain/roles";
import { useCurrentMember } from "@/hooks/useCurrentMember";

interface AccessFieldsProps {
  roleProps: GetInputPropsReturnType;
  venueIdsProps: GetInputPropsReturnType;
}

export function AccessFields({ roleProps, venueIdsProps }: AccessFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { venues } = useCurrentMember();
  const venueOptions = venues.map(({ id, name, isArchived }) => ({
    value: id,
    label: isArchived ? t("team.archivedVenue", { name }) : name,
  }));

  return (
    <>
      <Radio.Group label={t("team.role")} {...roleProps}>
        <Stack gap="xs">
          {STAFF_ROLES.map(role => (
            <Radio.Card key={role} value={role} px="md" py="xs">
              <Group wrap="nowrap" gap="sm">
                <Radio.Indicator />
                <div>
                  <Text size="sm" fw={600}>
                    {t(`common.roles.${role}`)}
                  </Text>
                  <Text size="xs" c="dimmed">
                    {t(`team.roleDescriptions.${role}`)}
                  </Text>
                </div>
              </Group>
            </Radio.Card>
          ))}
        </Stack>
      </Radio.Group>
      {roleProps.value !== "administrator" && (
        <MultiSelect
          label={t("team.venues")}
          description={t("team.venuesHint")}
          placeholder={t("common.chooseVenue")}
          data={venueOptions}
          searchable
          hidePickedOptions
          filter={filterOptions}
          {...venueIdsProps}
        />
      )}
    </>
  );
}
