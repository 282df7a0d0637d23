import { Module } from "@nestjs/common";
import { TableSchedulesRepository } from "./table-schedules.repository.js";
import { TableSlotsRepository } from "./table-slots.repository.js";
import { TableSlotsService } from "./table-slots.service.js";
import { TablesController } from "./tables.controller.js";

@Module({
  controllers: [TablesController],
  providers: [TableSchedulesRepository, TableSlotsRepository, TableSlotsService],
  exports: [TableSlotsService],
})
export class TablesModule {}
