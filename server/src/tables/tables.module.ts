import { Module } from "@nestjs/common";
import { StaffTablesController } from "./staff-tables.controller.js";
import { StaffTablesService } from "./staff-tables.service.js";
import { TableSchedulesRepository } from "./table-schedules.repository.js";
import { TableSlotsRepository } from "./table-slots.repository.js";
import { TableSlotsService } from "./table-slots.service.js";
import { TablesController } from "./tables.controller.js";

@Module({
  controllers: [StaffTablesController, TablesController],
  providers: [
    StaffTablesService,
    TableSchedulesRepository,
    TableSlotsRepository,
    TableSlotsService,
  ],
  exports: [TableSlotsService],
})
export class TablesModule {}
