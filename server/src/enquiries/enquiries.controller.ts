import { Body, Controller, Get, HttpStatus, Post } from "@nestjs/common";
import { z } from "zod";
import { CurrentVisitor, VisitorOnly } from "../access/access.decorators.js";
import type { Visitor } from "../access/principals.js";
import { ApiIdempotencyKey, IdempotencyKey } from "../common/idempotency-key.js";
import { RequestLocale } from "../common/locale.js";
import { Responds } from "../common/responds.decorator.js";
import type { Locale } from "../database/schema/columns.js";
import {
  type CreateEnquiryRequest,
  createEnquiryRequestSchema,
  type Enquiry,
  enquirySchema,
} from "./enquiries.schemas.js";
import { EnquiriesService } from "./enquiries.service.js";

@Controller("enquiries")
@VisitorOnly()
export class EnquiriesController {
  constructor(private readonly enquiriesService: EnquiriesService) {}

  @Post()
  @ApiIdempotencyKey()
  @Responds(enquirySchema, HttpStatus.CREATED)
  createEnquiry(
    @CurrentVisitor() visitor: Visitor,
    @IdempotencyKey() idempotencyKey: string,
    @Body({ schema: createEnquiryRequestSchema }) request: CreateEnquiryRequest,
    @RequestLocale() locale: Locale,
  ): Promise<Enquiry> {
    return this.enquiriesService.createEnquiry(visitor, idempotencyKey, request, locale);
  }

  @Get()
  @Responds(z.array(enquirySchema))
  listEnquiries(
    @CurrentVisitor() visitor: Visitor,
    @RequestLocale() locale: Locale,
  ): Promise<Enquiry[]> {
    return this.enquiriesService.listEnquiries(visitor, locale);
  }
}
