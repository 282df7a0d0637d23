import { zInviteStaffMemberRequest } from "@meltem/api-client/zod";
import { expect, it } from "vitest";
import { z } from "zod";
import { i18n } from "@/core/i18n";
import { createProblemError } from "@/core/testFactories";
import { getServerFieldErrors, validateRequest } from "./validation";

const t = i18n.getFixedT("en");
const invitation = {
  name: "Can Aydın",
  email: "can@example.com",
  role: "door",
  venueIds: [],
  locale: "tr",
};

it("trims text before validating it", () => {
  const result = validateRequest(
    zInviteStaffMemberRequest,
    { ...invitation, email: " can@example.com " },
    t,
  );

  expect(result).toEqual({ isValid: true, request: invitation });
});

it("explains text that is not a number", () => {
  const result = validateRequest(z.object({ distance: z.number() }), { distance: "1.250 km" }, t);

  expect(result).toMatchObject({
    errors: { distance: "Enter just the number, with no unit or thousands separator." },
  });
});

it.each([
  [{ name: "  " }, { name: "Fill in this field." }],
  [{ role: null }, { role: "Fill in this field." }],
  [{ name: "n".repeat(101) }, { name: "Use at most 100 characters." }],
  [{ email: "can@" }, { email: "Enter an email address like name@example.com." }],
])("describes the invalid field in %j", (overrides, expectedErrors) => {
  const result = validateRequest(zInviteStaffMemberRequest, { ...invitation, ...overrides }, t);

  expect(result).toEqual({ isValid: false, errors: expectedErrors });
});

it("reports a nested field by its path, in the member's language", () => {
  const schema = z.object({ slots: z.array(z.object({ capacity: z.int().min(1) })) });

  const result = validateRequest(schema, { slots: [{ capacity: 0 }] }, i18n.getFixedT("tr"));

  expect(result).toMatchObject({ errors: { "slots.0.capacity": "En az 1 olmalıdır." } });
});

it("keeps the message of a form's own refinement", () => {
  const schema = z.object({ code: z.string().refine(() => false, "Own message") });

  expect(validateRequest(schema, { code: "x" }, t)).toMatchObject({
    errors: { code: "Own message" },
  });
});

it.each([
  ["guestPhone", "This isn’t a complete phone number."],
  ["level", "Check this value."],
])("describes the server's refusal of %s", (path, expectedMessage) => {
  const error = createProblemError({ code: "invalid_request", errors: [{ path, message: "" }] });

  expect(getServerFieldErrors(error, t)).toEqual({ [path]: expectedMessage });
});
