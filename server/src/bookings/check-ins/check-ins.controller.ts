import { Body, Controller, Delete, Param, Post } from "@nestjs/common";
import { CurrentStaff, StaffOnly } from "../../access/access.decorators.js";
import type { Staff } from "../../access/principals.js";
import { idSchema } from "../../common/field.schemas.js";
import { RequestLocale } from "../../common/locale.js";
import { Responds, RespondsNoContent } from "../../common/responds.decorator.js";
import type { Locale } from "../../database/schema/columns.js";
import {
  type CheckInRequest,
  checkInRequestSchema,
  type CheckInResult,
  checkInResultSchema,
} from "./check-ins.schemas.js";
import { CheckInsService } from "./check-ins.service.js";

@Controller("staff")
@StaffOnly("door")
export class CheckInsController {
  constructor(private readonly checkInsService: CheckInsService) {}

  @Post("check-ins")
  @Responds(checkInResultSchema)
  checkInBooking(
    @CurrentStaff() staff: Staff,
    @Body({ schema: checkInRequestSchema }) body: CheckInRequest,
    @RequestLocale() locale: Locale,
  ): Promise<CheckInResult> {
    return this.checkInsService.checkInBooking(staff, body, locale);
  }

  @Delete("bookings/:id/check-in")
  @RespondsNoContent()
  undoCheckIn(
    @CurrentStaff() staff: Staff,
    @Param("id", { schema: idSchema }) id: string,
  ): Promise<void> {
    return this.checkInsService.undoCheckIn(staff, id);
  }
}
