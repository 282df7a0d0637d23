import { Module } from "@nestjs/common";
import { PhotosController } from "./photos.controller.js";
import { PhotosRepository } from "./photos.repository.js";
import { PhotosService } from "./photos.service.js";
import { StaffPhotosController } from "./staff-photos.controller.js";

@Module({
  controllers: [PhotosController, StaffPhotosController],
  providers: [PhotosRepository, PhotosService],
  exports: [PhotosService],
})
export class PhotosModule {}
