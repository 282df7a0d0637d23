import { createParamDecorator, type ExecutionContext } from "@nestjs/common";
import { ApiHeader } from "@nestjs/swagger";
import type { FastifyRequest } from "fastify";
import { z } from "zod";

const INVALID_KEY_MESSAGE = "The Idempotency-Key header must be 1 to 128 visible ASCII characters";
const keySchema = z.string(INVALID_KEY_MESSAGE).regex(/^[!-~]{1,128}$/, INVALID_KEY_MESSAGE);

const IdempotencyKeyHeader = createParamDecorator(
  (_: unknown, context: ExecutionContext) =>
    context.switchToHttp().getRequest<FastifyRequest>().headers["idempotency-key"],
);

/** Injects the validated `Idempotency-Key` header. */
export function IdempotencyKey(): ParameterDecorator {
  return IdempotencyKeyHeader({ schema: keySchema });
}

export function ApiIdempotencyKey(): MethodDecorator {
  return ApiHeader({
    name: "Idempotency-Key",
    required: true,
    description: "A retry with the same key returns the first result",
  });
}
