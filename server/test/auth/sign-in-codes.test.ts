import { addMilliseconds } from "date-fns/addMilliseconds";
import { addMinutes } from "date-fns/addMinutes";
import { describe, expect, it, vi } from "vitest";
import { signInCodes } from "../../src/database/schema/sign-in.js";
import { users } from "../../src/database/schema/users.js";
import { createVisitor } from "../support/principals.js";
import {
  createIncorrectCode,
  createSignInClient,
  readSignInCode,
  VISITOR_EMAIL,
} from "../support/sign-in.js";
import { setUpTestInbox } from "../support/test-inbox.js";
import { setUpTestServer, TEST_START_TIME } from "../support/test-server.js";

const inbox = setUpTestInbox();
const server = setUpTestServer(() => ({ smtpUrl: inbox.url, logLevel: "silent" }));
const { requestCode, receiveCode, verifyCode } = createSignInClient(server, inbox);

async function submitIncorrectCodes(code: string, count: number) {
  const responses = await Promise.all(
    Array.from({ length: count }, () => verifyCode(createIncorrectCode(code))),
  );
  return responses.map(response => response.body.code);
}

describe("POST /auth/code", () => {
  it.each([
    ["en", /^\d{6} is your Meltem sign-in code$/],
    ["tr", /^Meltem giriş kodunuz: \d{6}$/],
  ])("mails a six-digit code in %s", async (locale, expectedSubject) => {
    await requestCode(VISITOR_EMAIL, locale).expect(204);

    expect(inbox.getLastMessage(VISITOR_EMAIL).subject).toMatch(expectedSubject);
  });

  it("answers a known and an unknown address alike", async () => {
    const visitor = await createVisitor(server);

    const known = await requestCode(visitor.email);
    const unknown = await requestCode("unknown@example.com");

    expect([unknown.status, unknown.text]).toEqual([known.status, known.text]);
  });

  it("creates no account before the code is verified", async () => {
    await receiveCode();

    expect(await server.database.$count(users)).toBe(0);
  });

  it("stores neither the code nor the address", async () => {
    const code = await receiveCode();

    const rows = await server.database.select().from(signInCodes);

    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${code}|${VISITOR_EMAIL}`));
  });

  it("answers 503 when the mail server is unreachable", async () => {
    await inbox.stop();

    const response = await requestCode().expect(503);

    expect(response.body.code).toBe("service_unavailable");
  });

  it("keeps the previous code valid when a resend fails", async () => {
    const code = await receiveCode();
    inbox.refusal = { code: 451, text: "4.3.0 Try again later" };
    await requestCode().expect(503);

    await verifyCode(code).expect(200);
  });

  it("reports an address that the mail server refuses as a field error", async () => {
    inbox.refusal = { code: 550, text: "5.1.1 Unknown user" };

    const response = await requestCode().expect(400);

    expect(response.body.errors).toMatchObject([{ path: "email" }]);
  });
});

describe("POST /auth/verify", () => {
  it("returns the redirect URI with an authorization code and the state", async () => {
    const response = await verifyCode(await receiveCode(), { state: "a&b=c" }).expect(200);

    expect(response.body.redirectUrl).toMatch(/^meltem:\/\/auth\?code=[\w-]{43}&state=a%26b%3Dc$/);
  });

  it("ignores the case of the address and the spaces around it", async () => {
    await requestCode(" DENIZ@Example.com ").expect(204);

    await verifyCode(readSignInCode(inbox, VISITOR_EMAIL), { email: "Deniz@example.COM" }).expect(
      200,
    );
  });

  it("accepts a code pasted with spaces", async () => {
    const code = await receiveCode();

    await verifyCode(` ${code.slice(0, 3)} ${code.slice(3)}\n`).expect(200);
  });

  it("answers an incorrect code with 422", async () => {
    const response = await verifyCode(createIncorrectCode(await receiveCode())).expect(422);

    expect(response.body.code).toBe("sign_in_code_incorrect");
  });

  it("refuses the code of another address", async () => {
    const code = await receiveCode("ece@example.com");

    await verifyCode(code, { email: VISITOR_EMAIL }).expect(422);
  });

  it("accepts a code until it is 10 minutes old", async () => {
    const code = await receiveCode();
    vi.setSystemTime(addMilliseconds(addMinutes(TEST_START_TIME, 10), -1));

    await verifyCode(code).expect(200);
  });

  it("refuses a code that is 10 minutes old", async () => {
    const code = await receiveCode();
    vi.setSystemTime(addMinutes(TEST_START_TIME, 10));

    const response = await verifyCode(code).expect(422);

    expect(response.body.code).toBe("sign_in_code_expired");
  });

  it("accepts a code once, even from concurrent requests", async () => {
    const code = await receiveCode();

    const responses = await Promise.all(Array.from({ length: 4 }, () => verifyCode(code)));

    expect(responses.map(response => response.status).toSorted()).toEqual([200, 422, 422, 422]);
  });

  it("accepts the correct code on the fifth attempt", async () => {
    const code = await receiveCode();
    await submitIncorrectCodes(code, 4);

    await verifyCode(code).expect(200);
  });

  it("refuses the correct code on the sixth attempt", async () => {
    const code = await receiveCode();
    await submitIncorrectCodes(code, 5);

    const response = await verifyCode(code).expect(422);

    expect(response.body.code).toBe("sign_in_code_expired");
  });

  it("compares only 5 of many concurrent attempts", async () => {
    const problemCodes = await submitIncorrectCodes(await receiveCode(), 30);

    // The fifth attempt is compared too, and reports that the code is no longer valid.
    expect(problemCodes.filter(code => code === "sign_in_code_incorrect")).toHaveLength(4);
    expect(await server.database.select().from(signInCodes)).toMatchObject([{ attemptCount: 5 }]);
  });

  it("gives a new code its own attempts", async () => {
    await submitIncorrectCodes(await receiveCode(), 5);

    await verifyCode(await receiveCode()).expect(200);
  });

  it("refuses a redirect URI that is not allowed, without using up the code", async () => {
    const code = await receiveCode();

    await verifyCode(code, { redirectUri: "https://other.example/auth" }).expect(400);

    await verifyCode(code).expect(200);
  });
});
