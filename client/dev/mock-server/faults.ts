import { zProblemCode } from "@meltem/api-client/zod";
import { Router } from "express";
import { z } from "zod";
import { ProblemError } from "./problems";

const faultSchema = z.object({
  /** `capacity_unavailable` is a 409 and `internal_error` a 500. `timeout` never answers. */
  code: z.union([zProblemCode, z.literal("timeout")]),
  /** A prefix of "METHOD /path", such as "POST /bookings". Omit it to fail every request. */
  route: z.string().optional(),
});

export interface FaultState {
  fault: z.output<typeof faultSchema> | null;
}

export function createFaultRouter(state: FaultState): Router {
  const router = Router();

  router.put("/mock/fault", (request, response) => {
    state.fault = faultSchema.parse(request.body);
    response.sendStatus(204);
  });

  router.delete("/mock/fault", (_request, response) => {
    state.fault = null;
    response.sendStatus(204);
  });

  router.use((request, _response, next) => {
    const { fault } = state;
    if (!fault || !`${request.method} ${request.path}`.startsWith(fault.route ?? "")) return next();
    if (fault.code !== "timeout") throw new ProblemError(fault.code);
  });

  return router;
}
