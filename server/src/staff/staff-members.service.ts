import { Inject, Injectable } from "@nestjs/common";
import type { Staff } from "../access/principals.js";
import { listChangedFields } from "../audit/list-changed-fields.js";
import { type AuditSubject, recordAuditEntry } from "../audit/record-audit-entry.js";
import { assertCurrentVersion } from "../common/assert-current-version.js";
import { createFieldProblem, ProblemException } from "../common/problem.js";
import type { Database, Executor } from "../database/database.js";
import { DATABASE } from "../database/database.module.js";
import type { Locale } from "../database/schema/columns.js";
import type { StaffMemberRow } from "../database/schema/staff.js";
import { enqueueJob } from "../jobs/job.js";
import { SEND_INVITATION_JOB } from "./invitation-sender.js";
import { StaffRepository } from "./staff.repository.js";
import type {
  InviteStaffMemberRequest,
  StaffMember,
  UpdateStaffMemberRequest,
} from "./staff.schemas.js";

interface LockedMember extends StaffMemberRow {
  isLastAdministrator: boolean;
}

@Injectable()
export class StaffMembersService {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    private readonly staffRepository: StaffRepository,
  ) {}

  async listMembers(locale: Locale): Promise<StaffMember[]> {
    const members = await this.staffRepository.listMembers();
    return members.toSorted((left, right) => left.name.localeCompare(right.name, locale));
  }

  async inviteMember(staff: Staff, request: InviteStaffMemberRequest): Promise<StaffMember> {
    const { email, name, role, locale } = request;
    const venueIds = await this.resolveVenueIds(request);
    return this.database.transaction(async transaction => {
      const member = await this.staffRepository.insertMember(transaction, {
        email,
        name,
        role,
        locale,
      });
      if (!member) {
        throw createFieldProblem("already_exists", "email", "belongs to another staff member");
      }
      await this.staffRepository.replaceVenueIds(transaction, member.id, venueIds);
      await enqueueJob(transaction, SEND_INVITATION_JOB, { staffId: member.id });
      await recordAuditEntry(transaction, staff, { ...toAuditSubject(member), action: "create" });
      return { ...member, venueIds };
    });
  }

  async updateMember(
    staff: Staff,
    id: string,
    request: UpdateStaffMemberRequest,
  ): Promise<StaffMember> {
    const { name, role, version } = request;
    const venueIds = await this.resolveVenueIds(request);
    return this.database.transaction(async transaction => {
      const storedMember = await this.lockMember(transaction, id);
      assertCurrentVersion(storedMember.version, version);
      if (role !== "administrator") {
        assertNotLastAdministrator(storedMember);
      }
      const member = await this.staffRepository.updateMember(transaction, id, { name, role });
      const storedVenueIds = await this.staffRepository.replaceVenueIds(transaction, id, venueIds);
      await recordAuditEntry(transaction, staff, {
        ...toAuditSubject(member),
        action: "update",
        changedFields: listChangedFields(
          { ...storedMember, venueIds: storedVenueIds },
          { name, role, venueIds },
        ),
      });
      return { ...member, venueIds };
    });
  }

  removeMember(staff: Staff, id: string): Promise<void> {
    return this.database.transaction(async transaction => {
      const member = await this.lockMember(transaction, id);
      assertNotLastAdministrator(member);
      await this.staffRepository.updateMember(transaction, id, { removedAt: new Date() });
      await this.staffRepository.replaceVenueIds(transaction, id, []);
      await this.staffRepository.deleteMemberSessions(transaction, id);
      await recordAuditEntry(transaction, staff, { ...toAuditSubject(member), action: "delete" });
    });
  }

  private async lockMember(transaction: Executor, id: string): Promise<LockedMember> {
    const rows = await this.staffRepository.lockMemberAndAdministrators(transaction, id);
    const member = rows.find(row => row.id === id);
    if (!member) {
      throw new ProblemException("not_found", `No staff member with id ${id}`);
    }
    return { ...member, isLastAdministrator: member.role === "administrator" && rows.length === 1 };
  }

  /** The ids to store: unique, sorted, and none for an administrator. */
  private async resolveVenueIds(
    request: Pick<StaffMember, "role" | "venueIds">,
  ): Promise<string[]> {
    if (request.role === "administrator") {
      return [];
    }
    const venueIds = [...new Set(request.venueIds)].toSorted();
    if ((await this.staffRepository.countVenues(venueIds)) < venueIds.length) {
      throw new ProblemException("not_found", "venueIds contains an id that no venue has");
    }
    return venueIds;
  }
}

function assertNotLastAdministrator(member: LockedMember): void {
  if (member.isLastAdministrator) {
    throw new ProblemException("last_administrator", `${member.id} is the only administrator`);
  }
}

function toAuditSubject(member: StaffMemberRow): AuditSubject {
  return { entityType: "staffMember", entityId: member.id, entityLabel: member.name };
}
