import { Module, type OnModuleInit } from "@nestjs/common";
import { JobWorker } from "../jobs/job-worker.js";
import { PhotosController } from "./photos.controller.js";
import { PhotosRepository } from "./photos.repository.js";
import { PhotosService } from "./photos.service.js";
import { StaffPhotosController } from "./staff-photos.controller.js";

@Module({
  controllers: [PhotosController, StaffPhotosController],
  providers: [PhotosRepository, PhotosService],
  exports: [PhotosService],
})
export class PhotosModule implements OnModuleInit {
  constructor(
    private readonly jobWorker: JobWorker,
    private readonly photosService: PhotosService,
  ) {}

  onModuleInit(): void {
    this.jobWorker.registerSchedule("purge_unused_photos", "37 * * * *", () =>
      this.photosService.purgeUnusedPhotos(new Date()),
    );
  }
}
