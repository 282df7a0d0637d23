import { Controller, HttpStatus, Post, Req } from "@nestjs/common";
import type { FastifyRequest } from "fastify";
import { CurrentStaff, StaffOnly } from "../access/access.decorators.js";
import type { Staff } from "../access/principals.js";
import { Responds } from "../common/responds.decorator.js";
import { ApiFileUpload, readUploadedFile } from "../common/uploaded-file.js";
import { type StaffPhoto, staffPhotoSchema } from "./photos.schemas.js";
import { PhotosService } from "./photos.service.js";

const MAX_PHOTO_BYTES = 15 * 1024 * 1024;

@StaffOnly("manager")
@Controller("staff/photos")
export class StaffPhotosController {
  constructor(private readonly service: PhotosService) {}

  @Post()
  @ApiFileUpload()
  @Responds(staffPhotoSchema, HttpStatus.CREATED)
  async uploadPhoto(
    @CurrentStaff() staff: Staff,
    @Req() request: FastifyRequest,
  ): Promise<StaffPhoto> {
    return this.service.uploadPhoto(staff, await readUploadedFile(request, MAX_PHOTO_BYTES));
  }
}
