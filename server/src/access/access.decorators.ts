import { applyDecorators, createParamDecorator, type ExecutionContext } from "@nestjs/common";
import { Reflector } from "@nestjs/core";
import { ApiBearerAuth, ApiCookieAuth, ApiExtension } from "@nestjs/swagger";
import type { FastifyRequest } from "fastify";
import type { StaffRole } from "../database/schema/staff.js";

export const STAFF_COOKIE_NAME = "meltem_staff";

type AccessDecorator = ClassDecorator & MethodDecorator;

export const RequiredAccess = Reflector.createDecorator<"public" | "visitor" | StaffRole>();

export function Public(): AccessDecorator {
  return RequiredAccess("public");
}

export function VisitorOnly(): AccessDecorator {
  return applyDecorators(RequiredAccess("visitor"), ApiBearerAuth());
}

/** Admits `minimumRole` and the roles above it. The service checks access to the venue. */
export function StaffOnly(minimumRole: StaffRole): AccessDecorator {
  return applyDecorators(
    RequiredAccess(minimumRole),
    ApiCookieAuth(),
    ApiExtension("x-minimum-role", minimumRole),
  );
}

export const CurrentVisitor = createParamDecorator(
  (_: unknown, context: ExecutionContext) =>
    context.switchToHttp().getRequest<FastifyRequest>().visitor,
);

export const CurrentStaff = createParamDecorator(
  (_: unknown, context: ExecutionContext) =>
    context.switchToHttp().getRequest<FastifyRequest>().staff,
);
