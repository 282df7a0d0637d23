import { TextInput } from "@mantine/core";
import {
  type StaffMember,
  type UpdateStaffMemberRequest,
  updateStaffMember,
} from "@meltem/api-client";
import { zUpdateStaffMemberRequest } from "@meltem/api-client/zod";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/Notice";
import { FormDialog } from "@/forms/FormDialog";
import { useApiForm } from "@/forms/useApiForm";
import { useCurrentMember } from "@/hooks/useCurrentMember";
import { AccessFields } from "./AccessFields";
import { loadMembers } from "./teamQueries";

interface EditMemberDialogProps {
  member: StaffMember;
  onClose: () => void;
}

export function EditMemberDialog({ member, onClose }: EditMemberDialogProps): ReactElement {
  const { t } = useTranslation();
  const isCurrentMember = useCurrentMember().id === member.id;
  const form = useApiForm({
    schema: zUpdateStaffMemberRequest,
    initialValues: toValues(member),
    sendRequest: body => updateStaffMember({ path: { id: member.id }, body }),
    versioning: {
      loadLatest: async () => (await loadMembers()).find(({ id }) => id === member.id),
      toValues,
    },
    successMessage: t("forms.saved"),
    onSuccess: onClose,
  });

  return (
    <FormDialog title={t("team.edit.title", { name: member.name })} form={form} onClose={onClose}>
      <TextInput
        label={t("team.name")}
        description={t("team.edit.signsInAs", { email: member.email })}
        data-autofocus
        {...form.getInputProps("name")}
      />
      <AccessFields
        roleProps={form.getInputProps("role")}
        venueIdsProps={form.getInputProps("venueIds")}
      />
      {isCurrentMember && form.values.role !== "administrator" && (
        <Notice tone="warning">{t("team.edit.ownRoleWarning")}</Notice>
      )}
    </FormDialog>
  );
}

function toValues({ name, role, venueIds, version }: StaffMember): UpdateStaffMemberRequest {
  return { name, role, venueIds, version };
}
