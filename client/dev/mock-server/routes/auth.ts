import { createHash, randomUUID } from "node:crypto";
import type { AccessToken, Account } from "@meltem/api-client";
import { zLocale } from "@meltem/api-client/zod";
import { type Request, type Response, Router } from "express";
import { z } from "zod";
import { createAccount } from "../factories/account";
import { ProblemError } from "../problems";
import type { MockState } from "../state";

const TOKEN_LIFETIME_SECONDS = 86_400;

const authorizationSchema = z.object({
  redirect_uri: z.string(),
  state: z.string(),
  code_challenge: z.string(),
  login_hint: z.email(),
  ui_locales: zLocale,
});

export interface AuthState {
  authorizationsByCode: Map<string, z.output<typeof authorizationSchema>>;
  accountIdsByToken: Map<string, string>;
}

export function createAuthState(): AuthState {
  return { authorizationsByCode: new Map(), accountIdsByToken: new Map() };
}

export function issueToken(state: MockState, account: Account): string {
  const token = randomUUID();
  state.accountIdsByToken.set(token, account.id);
  return token;
}

function getBearerToken(request: Request): string {
  return request.get("Authorization")?.replace("Bearer ", "") ?? "";
}

/** Returns the signed-in account, or answers 401. */
export function requireAccount(state: MockState, request: Request): Account {
  const accountId = state.accountIdsByToken.get(getBearerToken(request));
  const account = state.accounts.find(({ id }) => id === accountId);
  if (!account) throw new ProblemError("unauthenticated");
  return account;
}

export function createAuthRouter(state: MockState): Router {
  const router = Router();

  // There is no mail, so the page skips the six-digit code and redirects at once.
  router.get("/auth/authorize", (request, response) => {
    const authorization = authorizationSchema.parse(request.query);
    const code = randomUUID();
    state.authorizationsByCode.set(code, authorization);
    response.redirect(`${authorization.redirect_uri}?code=${code}&state=${authorization.state}`);
  });

  router.post("/auth/token", (request, response: Response<AccessToken>) => {
    const authorization = state.authorizationsByCode.get(request.body.code);
    const challenge = createHash("sha256").update(request.body.code_verifier).digest("base64url");
    if (authorization?.code_challenge !== challenge) throw new ProblemError("invalid_request");

    const { login_hint: email, ui_locales: locale } = authorization;
    let account = state.accounts.find(candidate => candidate.email === email);
    if (!account) {
      account = createAccount({ id: randomUUID(), email, locale, name: "" });
      state.accounts.push(account);
    }
    response.json({
      access_token: issueToken(state, account),
      token_type: "Bearer",
      expires_in: TOKEN_LIFETIME_SECONDS,
    });
  });

  router.post("/auth/sign-out", (request, response) => {
    state.accountIdsByToken.delete(getBearerToken(request));
    response.sendStatus(204);
  });

  return router;
}
