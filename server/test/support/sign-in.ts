import { hash } from "node:crypto";
import type { TestInbox } from "./test-inbox.js";
import type { TestServer } from "./test-server.js";

export const VISITOR_EMAIL = "deniz@example.com";
export const REDIRECT_URI = "meltem://auth";
export const CODE_VERIFIER = "v".repeat(64);
export const CODE_CHALLENGE = hash("sha256", CODE_VERIFIER, "base64url");

export function readSignInCode(inbox: TestInbox, email: string) {
  const code = inbox.getLastMessage(email).text.match(/\b\d{6}\b/)?.[0];
  if (!code) {
    throw new Error(`The last message for ${email} has no sign-in code`);
  }
  return code;
}

export function createIncorrectCode(code: string) {
  return code === "000000" ? "000001" : "000000";
}

/** The requests that the sign-in page and the app make for a visitor. */
export function createSignInClient(server: TestServer, inbox: TestInbox) {
  function requestCode(email = VISITOR_EMAIL, locale = "en") {
    return server.createClient().post("/auth/code").send({ email, locale });
  }

  async function receiveCode(email = VISITOR_EMAIL, locale = "en") {
    await requestCode(email, locale).expect(204);
    return readSignInCode(inbox, email);
  }

  function verifyCode(code: string, overrides = {}) {
    return server
      .createClient()
      .post("/auth/verify")
      .send({
        email: VISITOR_EMAIL,
        code,
        redirectUri: REDIRECT_URI,
        codeChallenge: CODE_CHALLENGE,
        state: "state",
        ...overrides,
      });
  }

  async function receiveAuthorizationCode(locale = "en") {
    const response = await verifyCode(await receiveCode(VISITOR_EMAIL, locale)).expect(200);
    return new URL(response.body.redirectUrl).searchParams.get("code") ?? "";
  }

  function exchangeCode(authorizationCode: string, overrides = {}) {
    return server
      .createClient()
      .post("/auth/token")
      .type("form")
      .send({
        grant_type: "authorization_code",
        client_id: "meltem-app",
        code: authorizationCode,
        code_verifier: CODE_VERIFIER,
        redirect_uri: REDIRECT_URI,
        ...overrides,
      });
  }

  async function signIn(locale = "en") {
    const response = await exchangeCode(await receiveAuthorizationCode(locale)).expect(200);
    const token: string = response.body.access_token;
    return { token, client: server.createClient().auth(token, { type: "bearer" }) };
  }

  return { requestCode, receiveCode, verifyCode, receiveAuthorizationCode, exchangeCode, signIn };
}
