import { type CanActivate, type ExecutionContext, Injectable } from "@nestjs/common";
import { Reflector } from "@nestjs/core";
import type { FastifyReply, FastifyRequest } from "fastify";
import { ProblemException } from "../common/problem.js";
import { type StaffRole, staffRoleEnum } from "../database/schema/staff.js";
import { RequiredAccess, STAFF_COOKIE_NAME } from "./access.decorators.js";
import { AccessRepository } from "./access.repository.js";
import type { Staff, Visitor } from "./principals.js";
import { hashToken } from "./tokens.js";

/** Guards every route. One that declares no access level is refused. */
@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly accessRepository: AccessRepository,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const targets = [context.getHandler(), context.getClass()];
    const requiredAccess = this.reflector.getAllAndOverride(RequiredAccess, targets);
    if (!requiredAccess) {
      throw new ProblemException("forbidden", "The route declares no access level");
    }
    if (requiredAccess === "public") {
      return true;
    }

    const request = context.switchToHttp().getRequest<FastifyRequest>();
    context.switchToHttp().getResponse<FastifyReply>().header("cache-control", "no-store");
    if (requiredAccess === "visitor") {
      request.visitor = await this.authenticateVisitor(request);
    } else {
      request.staff = await this.authenticateStaff(request);
      assertMinimumRole(request.staff, requiredAccess);
    }
    return true;
  }

  private async authenticateVisitor(request: FastifyRequest): Promise<Visitor> {
    const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
    const visitor =
      token && (await this.accessRepository.findVisitor(hashToken(token), new Date()));
    if (!visitor) {
      throw new ProblemException("unauthenticated", "The bearer token is missing or has expired");
    }
    return visitor;
  }

  private async authenticateStaff(request: FastifyRequest): Promise<Staff> {
    const token = request.cookies[STAFF_COOKIE_NAME];
    const staff = token && (await this.accessRepository.findStaff(hashToken(token), new Date()));
    if (!staff) {
      throw new ProblemException("unauthenticated", "The staff cookie is missing or has expired");
    }
    return staff;
  }
}

function assertMinimumRole(staff: Staff, minimumRole: StaffRole): void {
  const roles = staffRoleEnum.enumValues;
  if (roles.indexOf(staff.role) < roles.indexOf(minimumRole)) {
    throw new ProblemException("forbidden", `Role ${minimumRole} required, received ${staff.role}`);
  }
}
