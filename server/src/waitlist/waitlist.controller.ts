import { Body, Controller, Delete, Get, HttpStatus, Param, Post } from "@nestjs/common";
import { z } from "zod";
import { CurrentVisitor, VisitorOnly } from "../access/access.decorators.js";
import type { Visitor } from "../access/principals.js";
import { idSchema } from "../common/field.schemas.js";
import { RequestLocale } from "../common/locale.js";
import { Responds, RespondsNoContent } from "../common/responds.decorator.js";
import type { Locale } from "../database/schema/columns.js";
import {
  type CreateWaitlistEntryRequest,
  createWaitlistEntryRequestSchema,
  type WaitlistEntry,
  waitlistEntrySchema,
} from "./waitlist.schemas.js";
import { WaitlistService } from "./waitlist.service.js";

@Controller("waitlist")
@VisitorOnly()
export class WaitlistController {
  constructor(private readonly waitlistService: WaitlistService) {}

  @Post()
  @Responds(waitlistEntrySchema, HttpStatus.CREATED)
  createWaitlistEntry(
    @CurrentVisitor() visitor: Visitor,
    @Body({ schema: createWaitlistEntryRequestSchema }) request: CreateWaitlistEntryRequest,
    @RequestLocale() locale: Locale,
  ): Promise<WaitlistEntry> {
    return this.waitlistService.createEntry(visitor, request, locale);
  }

  @Get()
  @Responds(z.array(waitlistEntrySchema))
  listWaitlistEntries(
    @CurrentVisitor() visitor: Visitor,
    @RequestLocale() locale: Locale,
  ): Promise<WaitlistEntry[]> {
    return this.waitlistService.listEntries(visitor, locale);
  }

  @Delete(":id")
  @RespondsNoContent()
  deleteWaitlistEntry(
    @CurrentVisitor() visitor: Visitor,
    @Param("id", { schema: idSchema }) id: string,
  ): Promise<void> {
    return this.waitlistService.deleteEntry(visitor, id);
  }
}
