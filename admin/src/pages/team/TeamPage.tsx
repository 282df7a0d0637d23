import { Button } from "@mantine/core";
import type { StaffMember } from "@meltem/api-client";
import { useQuery } from "@tanstack/react-query";
import { UserPlus } from "lucide-react";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { FilterBar } from "@/components/FilterBar";
import { NoMatchesState } from "@/components/NoMatchesState";
import { PageHeader } from "@/components/PageHeader";
import { QueryView } from "@/components/QueryView";
import { SearchInput } from "@/components/SearchInput";
import { matchesSearch } from "@/domain/search";
import { EditMemberDialog } from "./EditMemberDialog";
import { InviteMemberDialog } from "./InviteMemberDialog";
import { MemberTable } from "./MemberTable";
import { RemoveMemberDialog } from "./RemoveMemberDialog";
import { membersQuery } from "./teamQueries";

type OpenDialog = { type: "invite" } | { type: "edit" | "remove"; member: StaffMember };

export function TeamPage(): ReactElement {
  const { t } = useTranslation();
  const query = useQuery(membersQuery);
  const [searchText, setSearchText] = useState("");
  const [dialog, setDialog] = useState<OpenDialog | null>(null);

  function closeDialog(): void {
    setDialog(null);
  }

  function renderMembers(members: StaffMember[]): ReactElement {
    const matches = members.filter(({ name, email }) =>
      matchesSearch(`${name} ${email}`, searchText),
    );
    if (matches.length === 0) {
      return <NoMatchesState description={t("team.noMatches")} onReset={() => setSearchText("")} />;
    }
    return (
      <MemberTable
        members={matches}
        onEdit={member => setDialog({ type: "edit", member })}
        onRemove={member => setDialog({ type: "remove", member })}
      />
    );
  }

  return (
    <>
      <PageHeader
        title={t("shell.sections.team")}
        description={t("team.description")}
        actions={
          <Button
            leftSection={<UserPlus size={18} />}
            onClick={() => setDialog({ type: "invite" })}
          >
            {t("team.invite.title")}
          </Button>
        }
      />
      <FilterBar>
        <SearchInput label={t("team.search")} value={searchText} onChange={setSearchText} />
      </FilterBar>
      <QueryView query={query}>{renderMembers}</QueryView>
      {dialog?.type === "invite" && <InviteMemberDialog onClose={closeDialog} />}
      {dialog?.type === "edit" && <EditMemberDialog member={dialog.member} onClose={closeDialog} />}
      {dialog?.type === "remove" && (
        <RemoveMemberDialog member={dialog.member} onClose={closeDialog} />
      )}
    </>
  );
}
