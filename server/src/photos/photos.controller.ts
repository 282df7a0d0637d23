import { Controller, Get, Param, Res } from "@nestjs/common";
import { ApiOkResponse } from "@nestjs/swagger";
import type { FastifyReply } from "fastify";
import { Public } from "../access/access.decorators.js";
import { idSchema } from "../common/field.schemas.js";
import { ApiProblemResponse } from "../common/responds.decorator.js";
import { type PhotoSize, photoSizeSchema } from "./photos.schemas.js";
import { PhotosService } from "./photos.service.js";

const IMAGE_HEADERS = {
  "content-type": "image/webp",
  "cache-control": "public, max-age=31536000, immutable",
  // Replaces helmet's `same-origin`, so that pages on other origins can show the image.
  "cross-origin-resource-policy": "cross-origin",
};

@Public()
@Controller("photos")
export class PhotosController {
  constructor(private readonly service: PhotosService) {}

  @Get(":id/:size")
  @ApiOkResponse({ content: { "image/webp": { schema: { type: "string", format: "binary" } } } })
  @ApiProblemResponse()
  async getPhoto(
    @Param("id", { schema: idSchema }) id: string,
    @Param("size", { schema: photoSizeSchema }) size: PhotoSize,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<Buffer> {
    const image = await this.service.getImage(id, size);
    // Set after the query, so that an error response is not cached as immutable.
    reply.headers(IMAGE_HEADERS);
    return image;
  }
}
