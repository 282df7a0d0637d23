import { Body, Controller, Get, HttpStatus, Post, Put } from "@nestjs/common";
import { CurrentVisitor, VisitorOnly } from "../access/access.decorators.js";
import type { Visitor } from "../access/principals.js";
import { ApiIdempotencyKey, IdempotencyKey } from "../common/idempotency-key.js";
import { RequestLocale } from "../common/locale.js";
import { Responds } from "../common/responds.decorator.js";
import type { Locale } from "../database/schema/columns.js";
import {
  type BookedPlan,
  bookedPlanSchema,
  type BookPlanRequest,
  bookPlanRequestSchema,
  type PlanDay,
  planDaySchema,
  type SavePlanRequest,
  savePlanRequestSchema,
} from "./plan.schemas.js";
import { PlanService } from "./plan.service.js";

@Controller("plan")
@VisitorOnly()
export class PlanController {
  constructor(private readonly planService: PlanService) {}

  @Get()
  @Responds(planDaySchema.array())
  getPlan(@CurrentVisitor() visitor: Visitor, @RequestLocale() locale: Locale): Promise<PlanDay[]> {
    return this.planService.getPlan(visitor.id, locale);
  }

  @Put()
  @Responds(planDaySchema)
  savePlan(
    @CurrentVisitor() visitor: Visitor,
    @Body({ schema: savePlanRequestSchema }) body: SavePlanRequest,
    @RequestLocale() locale: Locale,
  ): Promise<PlanDay> {
    return this.planService.savePlan(visitor.id, body, locale);
  }

  @Post("bookings")
  @ApiIdempotencyKey()
  @Responds(bookedPlanSchema, HttpStatus.CREATED)
  bookPlan(
    @CurrentVisitor() visitor: Visitor,
    @Body({ schema: bookPlanRequestSchema }) body: BookPlanRequest,
    @IdempotencyKey() idempotencyKey: string,
    @RequestLocale() locale: Locale,
  ): Promise<BookedPlan> {
    return this.planService.bookPlan(visitor.id, body, idempotencyKey, locale);
  }
}
