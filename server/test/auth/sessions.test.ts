import { addMinutes } from "date-fns/addMinutes";
import { addSeconds } from "date-fns/addSeconds";
import { addYears } from "date-fns/addYears";
import { describe, expect, it, vi } from "vitest";
import { AuthRepository } from "../../src/auth/auth.repository.js";
import { authorizationCodes, signInCodes } from "../../src/database/schema/sign-in.js";
import { staffSessions } from "../../src/database/schema/staff.js";
import { userSessions } from "../../src/database/schema/users.js";
import { createStaff, createVisitor } from "../support/principals.js";
import { createSignInClient, VISITOR_EMAIL } from "../support/sign-in.js";
import { setUpTestInbox } from "../support/test-inbox.js";
import { setUpTestServer, TEST_START_TIME } from "../support/test-server.js";

const inbox = setUpTestInbox();
const server = setUpTestServer(() => ({ smtpUrl: inbox.url, logLevel: "silent" }));
const { receiveCode, receiveAuthorizationCode, exchangeCode, signIn } = createSignInClient(
  server,
  inbox,
);

describe("POST /auth/token", () => {
  it("returns an uncached bearer token and no refresh token", async () => {
    const response = await exchangeCode(await receiveAuthorizationCode()).expect(
      "cache-control",
      "no-store",
    );

    expect(response.body).toEqual({
      access_token: expect.stringMatching(/^[\w-]{43}$/),
      token_type: "Bearer",
      expires_in: 400 * 86_400,
    });
  });

  it("gives a new visitor an empty profile in the language of their sign-in", async () => {
    const { client } = await signIn("tr");

    const response = await client.get("/account").expect(200);

    expect(response.body).toMatchObject({ email: VISITOR_EMAIL, name: "", locale: "tr" });
  });

  it("gives a returning visitor their unchanged profile", async () => {
    const { id, name } = await createVisitor(server, { email: VISITOR_EMAIL, locale: "en" });
    const { client } = await signIn("tr");

    const response = await client.get("/account");

    expect(response.body).toMatchObject({ id, name, locale: "en" });
  });

  it("stores only the hash of the token", async () => {
    const { token } = await signIn();

    const rows = await server.database.select().from(userSessions);

    expect(rows).toMatchObject([{ tokenHash: expect.not.stringContaining(token) }]);
  });

  it("exchanges an authorization code once, even from concurrent requests", async () => {
    const code = await receiveAuthorizationCode();

    const responses = await Promise.all(Array.from({ length: 4 }, () => exchangeCode(code)));

    expect(responses.map(response => response.status).toSorted()).toEqual([200, 400, 400, 400]);
  });

  it("refuses an expired authorization code", async () => {
    const code = await receiveAuthorizationCode();
    vi.setSystemTime(addMinutes(TEST_START_TIME, 6));

    const response = await exchangeCode(code).expect(400);

    expect(response.body.error).toBe("invalid_grant");
  });

  it.each([
    ["another code verifier", { code_verifier: "w".repeat(64) }, "invalid_grant"],
    ["no code verifier", { code_verifier: undefined }, "invalid_request"],
    ["an unknown code", { code: "unknown" }, "invalid_grant"],
    ["another redirect URI", { redirect_uri: "meltem://other" }, "invalid_request"],
    ["another client", { client_id: "other-app" }, "invalid_client"],
    ["another grant type", { grant_type: "client_credentials" }, "invalid_client"],
  ])("answers %s with an OAuth error", async (_name, overrides, expectedError) => {
    const response = await exchangeCode(await receiveAuthorizationCode(), overrides).expect(400);

    expect(response.body).toEqual({ error: expectedError, error_description: expect.any(String) });
  });

  it("answers a storage failure with an OAuth error that omits its message", async () => {
    const code = await receiveAuthorizationCode();
    vi.spyOn(server.app.get(AuthRepository), "insertSession").mockRejectedValueOnce(
      new Error("Failed query"),
    );

    const response = await exchangeCode(code);

    expect(response.body).toEqual({
      error: "server_error",
      error_description: "Unexpected server error",
    });
  });

  it("issues a token that stops working after expires_in", async () => {
    const { body } = await exchangeCode(await receiveAuthorizationCode());
    vi.setSystemTime(addSeconds(TEST_START_TIME, body.expires_in));

    await server
      .createClient()
      .get("/account")
      .auth(body.access_token, { type: "bearer" })
      .expect(401);
  });
});

describe("POST /auth/sign-out", () => {
  it("ends the session", async () => {
    const { client } = await createVisitor(server);

    await client.post("/auth/sign-out").expect(204);

    await client.get("/account").expect(401);
  });

  it("keeps the visitor's other sessions", async () => {
    const phone = await signIn();
    const tablet = await signIn();

    await phone.client.post("/auth/sign-out").expect(204);

    await tablet.client.get("/account").expect(200);
  });
});

describe("purge_expired_credentials", () => {
  async function createCredentials() {
    await createVisitor(server);
    await createStaff(server, "door");
    await receiveAuthorizationCode();
    await receiveCode();
  }

  function countCredentials() {
    const tables = [signInCodes, authorizationCodes, userSessions, staffSessions];
    return Promise.all(tables.map(table => server.database.$count(table)));
  }

  it("deletes expired codes and sessions", async () => {
    await createCredentials();
    vi.setSystemTime(addYears(TEST_START_TIME, 3));

    await server.runScheduledJob("purge_expired_credentials");

    expect(await countCredentials()).toEqual([0, 0, 0, 0]);
  });

  it("keeps valid codes and sessions", async () => {
    await createCredentials();

    await server.runScheduledJob("purge_expired_credentials");

    expect(await countCredentials()).toEqual([1, 1, 1, 1]);
  });
});
