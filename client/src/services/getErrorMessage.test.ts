import { AxiosError } from "axios";
import { createI18n } from "@/core/i18n";
import { ApiError } from "./ApiError";
import { getErrorMessage } from "./getErrorMessage";

const { t } = createI18n("en");

function createResponseError(status, data) {
  return new ApiError(new AxiosError("Request failed", undefined, undefined, {}, { status, data }));
}

function createProblemError(status, code) {
  return createResponseError(status, { status, code, title: "Title", detail: "Detail" });
}

test("a 409 asks the visitor to pick another", () => {
  const error = createProblemError(409, "capacity_unavailable");

  expect(getErrorMessage(error, t)).toBe("Just taken, pick another");
});

test.each([
  [429, "Too many attempts. Please wait a little and try again."],
  [502, "Something went wrong on our side. Please\u00a0try\u00a0again."],
])("a proxy's %d page is explained by its status", (status, expected) => {
  expect(getErrorMessage(createResponseError(status, "<html></html>"), t)).toBe(expected);
});

test.each([
  ["a staff-only code", createProblemError(422, "last_administrator")],
  ["a code from a newer server", createProblemError(422, "added_later")],
  ["a programming error", new TypeError("undefined is not a function")],
])("%s gets the general message", (_description, error) => {
  expect(getErrorMessage(error, t)).toBe("Something went wrong. Please try again.");
});
