import { Select, SimpleGrid, TextInput } from "@mantine/core";
import { type InviteStaffMemberRequest, inviteStaffMember } from "@meltem/api-client";
import { zInviteStaffMemberRequest } from "@meltem/api-client/zod";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LOCALE_OPTIONS } from "@/core/i18n";
import { FormDialog } from "@/forms/FormDialog";
import { useApiForm } from "@/forms/useApiForm";
import { useLocale } from "@/hooks/useLocale";
import { AccessFields } from "./AccessFields";

export function InviteMemberDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const initialValues: InviteStaffMemberRequest = {
    name: "",
    email: "",
    role: "door",
    venueIds: [],
    locale,
  };
  const form = useApiForm({
    schema: zInviteStaffMemberRequest,
    initialValues,
    sendRequest: body => inviteStaffMember({ body }),
    successMessage: t("team.invite.success"),
    onSuccess: onClose,
  });

  return (
    <FormDialog
      title={t("team.invite.title")}
      submitLabel={t("team.invite.submit")}
      form={form}
      onClose={onClose}
    >
      <SimpleGrid cols={{ base: 1, sm: 2 }}>
        <TextInput
          label={t("team.name")}
          autoComplete="off"
          data-autofocus
          {...form.getInputProps("name")}
        />
        <TextInput
          label={t("common.email")}
          type="email"
          autoComplete="off"
          {...form.getInputProps("email")}
        />
      </SimpleGrid>
      <AccessFields
        roleProps={form.getInputProps("role")}
        venueIdsProps={form.getInputProps("venueIds")}
      />
      <Select
        label={t("team.invite.language")}
        data={LOCALE_OPTIONS}
        {...form.getInputProps("locale")}
      />
    </FormDialog>
  );
}
