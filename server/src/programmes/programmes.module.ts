import { Module } from "@nestjs/common";
import { PhotosModule } from "../photos/photos.module.js";
import { ProgrammesController } from "./programmes.controller.js";
import { ProgrammesRepository } from "./programmes.repository.js";
import { ProgrammesService } from "./programmes.service.js";
import { StaffProgrammesController } from "./staff-programmes.controller.js";
import { StaffProgrammesService } from "./staff-programmes.service.js";

@Module({
  imports: [PhotosModule],
  controllers: [ProgrammesController, StaffProgrammesController],
  providers: [ProgrammesRepository, ProgrammesService, StaffProgrammesService],
})
export class ProgrammesModule {}
