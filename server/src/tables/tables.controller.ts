import { Controller, Get, Query } from "@nestjs/common";
import { Public } from "../access/access.decorators.js";
import { Responds } from "../common/responds.decorator.js";
import {
  type NextAvailableDate,
  nextAvailableDateSchema,
  type OpenMeals,
  type OpenMealsQuery,
  openMealsQuerySchema,
  openMealsSchema,
  type TableSlot,
  tableSlotSchema,
  type TableSlotsQuery,
  tableSlotsQuerySchema,
} from "./table-slots.schemas.js";
import { TableSlotsService } from "./table-slots.service.js";

@Controller("tables")
@Public()
export class TablesController {
  constructor(private readonly tableSlotsService: TableSlotsService) {}

  @Get("slots")
  @Responds(tableSlotSchema.array())
  listTableSlots(
    @Query({ schema: tableSlotsQuerySchema }) query: TableSlotsQuery,
  ): Promise<TableSlot[]> {
    return this.tableSlotsService.listSlots(query);
  }

  @Get("open-meals")
  @Responds(openMealsSchema)
  getOpenMeals(@Query({ schema: openMealsQuerySchema }) query: OpenMealsQuery): Promise<OpenMeals> {
    return this.tableSlotsService.getOpenMeals(query);
  }

  @Get("next-available-date")
  @Responds(nextAvailableDateSchema)
  getNextAvailableTableDate(
    @Query({ schema: tableSlotsQuerySchema }) query: TableSlotsQuery,
  ): Promise<NextAvailableDate> {
    return this.tableSlotsService.findNextAvailableDate(query);
  }
}
