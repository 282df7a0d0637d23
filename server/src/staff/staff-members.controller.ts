import { Body, Controller, Delete, Get, HttpStatus, Param, Post, Put } from "@nestjs/common";
import { z } from "zod";
import { CurrentStaff, StaffOnly } from "../access/access.decorators.js";
import type { Staff } from "../access/principals.js";
import { idSchema } from "../common/field.schemas.js";
import { RequestLocale } from "../common/locale.js";
import { Responds, RespondsNoContent } from "../common/responds.decorator.js";
import type { Locale } from "../database/schema/columns.js";
import { StaffMembersService } from "./staff-members.service.js";
import {
  type InviteStaffMemberRequest,
  inviteStaffMemberRequestSchema,
  type StaffMember,
  staffMemberSchema,
  type UpdateStaffMemberRequest,
  updateStaffMemberRequestSchema,
} from "./staff.schemas.js";

@Controller("staff/members")
@StaffOnly("administrator")
export class StaffMembersController {
  constructor(private readonly staffMembersService: StaffMembersService) {}

  @Get()
  @Responds(z.array(staffMemberSchema))
  listStaffMembers(@RequestLocale() locale: Locale): Promise<StaffMember[]> {
    return this.staffMembersService.listMembers(locale);
  }

  @Post()
  @Responds(staffMemberSchema, HttpStatus.CREATED)
  inviteStaffMember(
    @CurrentStaff() staff: Staff,
    @Body({ schema: inviteStaffMemberRequestSchema }) request: InviteStaffMemberRequest,
  ): Promise<StaffMember> {
    return this.staffMembersService.inviteMember(staff, request);
  }

  @Put(":id")
  @Responds(staffMemberSchema)
  updateStaffMember(
    @CurrentStaff() staff: Staff,
    @Param("id", { schema: idSchema }) id: string,
    @Body({ schema: updateStaffMemberRequestSchema }) request: UpdateStaffMemberRequest,
  ): Promise<StaffMember> {
    return this.staffMembersService.updateMember(staff, id, request);
  }

  @Delete(":id")
  @RespondsNoContent()
  removeStaffMember(
    @CurrentStaff() staff: Staff,
    @Param("id", { schema: idSchema }) id: string,
  ): Promise<void> {
    return this.staffMembersService.removeMember(staff, id);
  }
}
