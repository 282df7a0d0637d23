import { randomUUID } from "node:crypto";
import { createStaff } from "../../support/principals.js";
import {
  CODE_CHALLENGE,
  CODE_VERIFIER,
  createSignInClient,
  readSignInCode,
  REDIRECT_URI,
} from "../../support/sign-in.js";
import type { RequestFactories } from "../support/api-request.js";

const OAUTH_CLIENT = { client_id: "meltem-app", redirect_uri: REDIRECT_URI };

/** A new address each time stays below the limits per address. */
export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

export const SIGN_IN_REQUESTS: RequestFactories = {
  getSignInPage: () => ({
    query: {
      ...OAUTH_CLIENT,
      response_type: "code",
      code_challenge: CODE_CHALLENGE,
      code_challenge_method: "S256",
      state: "oauth-state",
      login_hint: generateEmail(),
    },
  }),
  requestSignInCode: () => ({ body: { email: generateEmail(), locale: "en" } }),
  verifySignInCode: async (server, inbox) => {
    const email = generateEmail();
    const code = await createSignInClient(server, inbox).receiveCode(email);
    return {
      body: {
        email,
        code,
        redirectUri: REDIRECT_URI,
        codeChallenge: CODE_CHALLENGE,
        state: "oauth-state",
      },
    };
  },
  createToken: async (server, inbox) => {
    const email = generateEmail();
    const client = createSignInClient(server, inbox);
    const response = await client.verifyCode(await client.receiveCode(email), { email });
    const code = new URL(response.body.redirectUrl).searchParams.get("code");
    return {
      body: {
        ...OAUTH_CLIENT,
        grant_type: "authorization_code",
        code,
        code_verifier: CODE_VERIFIER,
      },
    };
  },
  signOut: () => ({}),

  requestStaffSignInCode: () => ({ body: { email: generateEmail(), locale: "en" } }),
  verifyStaffSignInCode: async (server, inbox) => {
    const { email } = await createStaff(server, "door");
    await server.createClient().post("/staff/auth/code").send({ email, locale: "en" }).expect(204);
    return { body: { email, code: readSignInCode(inbox, email) } };
  },
  signOutStaff: () => ({}),
};
