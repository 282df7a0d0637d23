import { ProblemException } from "../../common/problem.js";

export function createCapacityProblem(refId: string): ProblemException {
  return new ProblemException("capacity_unavailable", `Not enough capacity for refId ${refId}`, {
    refId,
  });
}
