import { Body, Controller, Get, Patch } from "@nestjs/common";
import { CurrentStaff, StaffOnly } from "../access/access.decorators.js";
import type { Staff } from "../access/principals.js";
import { Responds } from "../common/responds.decorator.js";
import { CurrentMemberService } from "./current-member.service.js";
import {
  type CurrentMember,
  currentMemberSchema,
  type UpdateCurrentMemberRequest,
  updateCurrentMemberRequestSchema,
} from "./staff.schemas.js";

@Controller("staff/me")
@StaffOnly("door")
export class CurrentMemberController {
  constructor(private readonly currentMemberService: CurrentMemberService) {}

  @Get()
  @Responds(currentMemberSchema)
  getCurrentMember(@CurrentStaff() staff: Staff): Promise<CurrentMember> {
    return this.currentMemberService.getCurrentMember(staff);
  }

  @Patch()
  @Responds(currentMemberSchema)
  updateCurrentMember(
    @CurrentStaff() staff: Staff,
    @Body({ schema: updateCurrentMemberRequestSchema }) request: UpdateCurrentMemberRequest,
  ): Promise<CurrentMember> {
    return this.currentMemberService.updateLocale(staff, request.locale);
  }
}
