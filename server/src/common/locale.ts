import { createParamDecorator, type ExecutionContext } from "@nestjs/common";
import type { FastifyRequest } from "fastify";
import Negotiator from "negotiator";
import { type Locale, LOCALES } from "../database/schema/columns.js";

/** Turkish if `Accept-Language` prefers it to English; otherwise English. */
export function getRequestLocale(request: FastifyRequest): Locale {
  return new Negotiator(request).language([...LOCALES]) === "tr" ? "tr" : "en";
}

export const RequestLocale = createParamDecorator((_: unknown, context: ExecutionContext) =>
  getRequestLocale(context.switchToHttp().getRequest()),
);
