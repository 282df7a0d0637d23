import { ActionIcon, Badge, Box, Group, Text } from "@mantine/core";
import type { StaffMember } from "@meltem/api-client";
import { Pencil, Trash2 } from "lucide-react";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type Column, DataTable } from "@/components/DataTable";
import { MemberAvatar } from "@/components/MemberAvatar";
import { useCurrentMember } from "@/hooks/useCurrentMember";

const ROLE_COLORS = { door: "teal", manager: "blue", administrator: "violet" };
const MAX_NAMED_VENUE_COUNT = 3;

interface MemberTableProps {
  members: StaffMember[];
  onEdit: (member: StaffMember) => void;
  onRemove: (member: StaffMember) => void;
}

export function MemberTable({ members, onEdit, onRemove }: MemberTableProps): ReactElement {
  const { t } = useTranslation();
  const columns: Column<StaffMember>[] = [
    {
      header: t("team.member"),
      width: "34%",
      renderCell: member => <MemberIdentity member={member} />,
    },
    {
      header: t("team.role"),
      renderCell: ({ role }) => (
        <Badge color={ROLE_COLORS[role]}>{t(`common.roles.${role}`)}</Badge>
      ),
    },
    { header: t("team.venues"), renderCell: member => <MemberVenues member={member} /> },
  ];

  return (
    <DataTable
      label={t("shell.sections.team")}
      columns={columns}
      rows={members}
      renderActions={member => (
        <>
          <ActionIcon
            aria-label={t("team.edit.title", { name: member.name })}
            onClick={() => onEdit(member)}
          >
            <Pencil size={18} />
          </ActionIcon>
          <ActionIcon
            aria-label={t("team.remove.label", { name: member.name })}
            onClick={() => onRemove(member)}
          >
            <Trash2 size={18} />
          </ActionIcon>
        </>
      )}
    />
  );
}

function MemberIdentity({ member }: { member: StaffMember }): ReactElement {
  const { t } = useTranslation();
  const isCurrentMember = useCurrentMember().id === member.id;
  return (
    <Group gap="sm" wrap="nowrap">
      <MemberAvatar name={member.name} />
      <Box miw={0}>
        <Text size="sm" fw={600}>
          {isCurrentMember ? t("team.ownName", { name: member.name }) : member.name}
        </Text>
        <Text size="xs" c="dimmed">
          {member.email}
        </Text>
      </Box>
    </Group>
  );
}

function MemberVenues({ member }: { member: StaffMember }): ReactNode {
  const { t } = useTranslation();
  const { venues } = useCurrentMember();
  if (member.role === "administrator") return t("common.allVenues");

  const names = venues.filter(({ id }) => member.venueIds.includes(id)).map(({ name }) => name);
  if (names.length === 0) return <Badge color="yellow">{t("team.noVenues")}</Badge>;

  const visibleNames = names.slice(0, MAX_NAMED_VENUE_COUNT).join(", ");
  const hiddenCount = names.length - MAX_NAMED_VENUE_COUNT;
  return hiddenCount > 0
    ? t("team.moreVenues", { names: visibleNames, count: hiddenCount })
    : visibleNames;
}
