import { expect, it } from "vitest";
import { getViolatedConstraint, toLoggableError } from "../../src/database/database-errors.js";
import { createVisitor } from "../support/principals.js";
import { setUpTestServer } from "../support/test-server.js";

const server = setUpTestServer();

async function causeDuplicateEmailError(email: string) {
  await createVisitor(server, { email });
  return createVisitor(server, { email }).catch(error => error);
}

it("names the violated constraint", async () => {
  const error = await causeDuplicateEmailError("deniz@example.com");

  expect(getViolatedConstraint(error)).toBe("users_email_unique");
});

it("keeps a failed query's parameters out of the log", async () => {
  const error = await causeDuplicateEmailError("deniz@example.com");

  const logText = JSON.stringify(toLoggableError(error));

  expect(logText).toContain("23505");
  expect(logText).not.toContain("deniz@example.com");
});
