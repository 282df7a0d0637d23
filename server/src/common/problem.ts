import { STATUS_CODES } from "node:http";
import { z } from "zod";
import { PROBLEM_STATUSES, type ProblemCode } from "./problem-codes.js";

/** RFC 9457 problem details. */
export const problemSchema = z
  .object({
    title: z.string(),
    status: z.int(),
    code: z.enum(Object.keys(PROBLEM_STATUSES)).meta({ id: "ProblemCode" }),
    detail: z.string(),
    errors: z
      .array(z.object({ path: z.string(), message: z.string() }))
      .optional()
      .describe("invalid_request: the fields that failed validation"),
    refId: z.string().optional().describe("The room type, table slot or session that was refused"),
    totalPrice: z.string().optional().describe("price_changed: the current total"),
    ageMin: z.int().nullish().describe("child_age_out_of_range: the lowest age admitted"),
    ageMax: z.int().nullish().describe("child_age_out_of_range: the highest age admitted"),
    date: z.string().optional().describe("capacity_below_booked: the first affected date"),
    bookedCount: z.int().optional().describe("capacity_below_booked: the lowest valid capacity"),
    reason: z.string().optional().describe("invalid_site_map, invalid_image: the cause's code"),
    featureNumber: z.int().optional().describe("invalid_site_map: the feature's 1-based index"),
    featureName: z.string().nullish().describe("invalid_site_map: the feature's name"),
    retryAfterSeconds: z.int().optional().describe("rate_limited: also sent as Retry-After"),
  })
  .meta({ id: "Problem" });

export type Problem = z.infer<typeof problemSchema>;
type ProblemExtensions = Omit<Problem, "title" | "status" | "code" | "detail">;

/** An expected failure. `detail` is sent to the client and is never logged. */
export class ProblemException extends Error {
  constructor(
    readonly code: ProblemCode,
    detail: string,
    readonly extensions: ProblemExtensions = {},
  ) {
    super(detail);
  }

  toProblem(): Problem {
    const status = PROBLEM_STATUSES[this.code];
    const title = STATUS_CODES[status] ?? this.code;
    return { title, status, code: this.code, detail: this.message, ...this.extensions };
  }
}

/** A problem that a form shows at the input for `path`. `message` continues the field's name. */
export function createFieldProblem(
  code: ProblemCode,
  path: string,
  message: string,
): ProblemException {
  return new ProblemException(code, `${path} ${message}`, { errors: [{ path, message }] });
}
