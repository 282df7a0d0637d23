import { Body, Controller, Get, Param, Post, Query } from "@nestjs/common";
import { CurrentStaff, StaffOnly } from "../access/access.decorators.js";
import type { Staff } from "../access/principals.js";
import { idSchema } from "../common/field.schemas.js";
import { RequestLocale } from "../common/locale.js";
import { Responds } from "../common/responds.decorator.js";
import type { Locale } from "../database/schema/columns.js";
import {
  type ReplyToEnquiryRequest,
  replyToEnquiryRequestSchema,
  type StaffEnquiriesQuery,
  staffEnquiriesQuerySchema,
  type StaffEnquiry,
  type StaffEnquiryPage,
  staffEnquiryPageSchema,
  staffEnquirySchema,
} from "./enquiries.schemas.js";
import { StaffEnquiriesService } from "./staff-enquiries.service.js";

@Controller("staff/enquiries")
@StaffOnly("manager")
export class StaffEnquiriesController {
  constructor(private readonly staffEnquiriesService: StaffEnquiriesService) {}

  @Get()
  @Responds(staffEnquiryPageSchema)
  listStaffEnquiries(
    @CurrentStaff() staff: Staff,
    @Query({ schema: staffEnquiriesQuerySchema }) query: StaffEnquiriesQuery,
    @RequestLocale() locale: Locale,
  ): Promise<StaffEnquiryPage> {
    return this.staffEnquiriesService.listEnquiries(staff, query, locale);
  }

  @Get(":id")
  @Responds(staffEnquirySchema)
  getStaffEnquiry(
    @CurrentStaff() staff: Staff,
    @Param("id", { schema: idSchema }) id: string,
    @RequestLocale() locale: Locale,
  ): Promise<StaffEnquiry> {
    return this.staffEnquiriesService.getEnquiry(staff, id, locale);
  }

  @Post(":id/reply")
  @Responds(staffEnquirySchema)
  replyToEnquiry(
    @CurrentStaff() staff: Staff,
    @Param("id", { schema: idSchema }) id: string,
    @Body({ schema: replyToEnquiryRequestSchema }) request: ReplyToEnquiryRequest,
    @RequestLocale() locale: Locale,
  ): Promise<StaffEnquiry> {
    return this.staffEnquiriesService.replyToEnquiry(staff, id, request.answer, locale);
  }
}
