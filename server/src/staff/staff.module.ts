import { Module } from "@nestjs/common";
import { AuthModule } from "../auth/auth.module.js";
import { MailModule } from "../mail/mail.module.js";
import { ConsoleModule } from "./console.module.js";
import { CurrentMemberController } from "./current-member.controller.js";
import { CurrentMemberService } from "./current-member.service.js";
import { InvitationSender } from "./invitation-sender.js";
import { StaffAuthController } from "./staff-auth.controller.js";
import { StaffAuthService } from "./staff-auth.service.js";
import { StaffMembersController } from "./staff-members.controller.js";
import { StaffMembersService } from "./staff-members.service.js";
import { StaffRepository } from "./staff.repository.js";

@Module({
  imports: [AuthModule, ConsoleModule, MailModule],
  controllers: [CurrentMemberController, StaffAuthController, StaffMembersController],
  providers: [
    CurrentMemberService,
    InvitationSender,
    StaffAuthService,
    StaffMembersService,
    StaffRepository,
  ],
})
export class StaffModule {}
