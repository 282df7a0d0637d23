import { ProblemException } from "./problem.js";

/** `label` names the row in the error, as in "Venue <id>". */
export function assertFound<Row>(row: Row | undefined, label: string): asserts row is Row {
  if (row === undefined) {
    throw new ProblemException("not_found", `${label} does not exist`);
  }
}
