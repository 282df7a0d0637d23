import {
  applyDecorators,
  HttpCode,
  HttpStatus,
  SerializeOptions,
  StandardSchemaSerializerInterceptor,
  UseInterceptors,
} from "@nestjs/common";
import { ApiResponse } from "@nestjs/swagger";
import { z } from "zod";
import { CatalogueCacheInterceptor } from "./catalogue-cache.interceptor.js";
import { problemSchema } from "./problem.js";

/** Documents the response as `schema`, and removes the fields that `schema` does not declare. */
export function Responds(schema: z.ZodType, status = HttpStatus.OK): MethodDecorator {
  // Nest applies the serializer's schema to each item of an array response.
  const itemSchema = schema instanceof z.ZodArray ? schema.element : schema;
  return applyDecorators(
    HttpCode(status),
    ApiResponse({ status, standardSchema: schema }),
    ApiProblemResponse(),
    SerializeOptions({ schema: z.compile(itemSchema) }),
    UseInterceptors(StandardSchemaSerializerInterceptor),
  );
}

/** `Responds`, for a public route whose body depends on nothing but the locale. */
export function RespondsCached(schema: z.ZodType): MethodDecorator {
  return applyDecorators(UseInterceptors(CatalogueCacheInterceptor), Responds(schema));
}

export function RespondsNoContent(): MethodDecorator {
  return applyDecorators(
    HttpCode(HttpStatus.NO_CONTENT),
    ApiResponse({ status: HttpStatus.NO_CONTENT }),
    ApiProblemResponse(),
  );
}

export function ApiProblemResponse(): MethodDecorator {
  return ApiResponse({ status: "default", standardSchema: problemSchema });
}
