import { applyDecorators } from "@nestjs/common";
import { ApiBody, ApiConsumes } from "@nestjs/swagger";
import type { FastifyRequest } from "fastify";
import { ProblemException } from "./problem.js";

/** Documents a multipart body with one part named `file`. */
export function ApiFileUpload(): MethodDecorator {
  return applyDecorators(
    ApiConsumes("multipart/form-data"),
    ApiBody({
      schema: {
        type: "object",
        required: ["file"],
        properties: { file: { type: "string", format: "binary" } },
      },
    }),
  );
}

export async function readUploadedFile(request: FastifyRequest, maxBytes: number): Promise<Buffer> {
  try {
    const file = await request.file({ limits: { fileSize: maxBytes } });
    if (file) {
      return await file.toBuffer();
    }
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw new ProblemException("payload_too_large", `file must be at most ${maxBytes} bytes`);
    }
    throw new ProblemException("invalid_request", "The body must be valid multipart/form-data");
  }
  throw new ProblemException("invalid_request", "The body has no file part");
}
