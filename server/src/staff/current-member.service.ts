import { Injectable } from "@nestjs/common";
import type { Staff } from "../access/principals.js";
import { ProblemException } from "../common/problem.js";
import type { Locale } from "../database/schema/columns.js";
import { StaffRepository } from "./staff.repository.js";
import type { CurrentMember } from "./staff.schemas.js";

@Injectable()
export class CurrentMemberService {
  constructor(private readonly staffRepository: StaffRepository) {}

  async getCurrentMember(staff: Staff): Promise<CurrentMember> {
    const member = await this.staffRepository.findMemberById(staff.id);
    if (!member) {
      throw new ProblemException("unauthenticated", "The staff member has been removed");
    }
    const venueRows = await this.staffRepository.listAccessibleVenues(staff);
    const venues = venueRows
      .map(({ id, name, type, archivedAt }) => ({
        id,
        name: name[member.locale],
        type,
        isArchived: archivedAt !== null,
      }))
      .toSorted((left, right) => left.name.localeCompare(right.name, member.locale));
    return { ...member, venues };
  }

  async updateLocale(staff: Staff, locale: Locale): Promise<CurrentMember> {
    await this.staffRepository.updateLocale(staff.id, locale);
    return this.getCurrentMember(staff);
  }
}
