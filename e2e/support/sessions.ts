import { hash, randomBytes, randomUUID } from "node:crypto";
import * as api from "@meltem/api-client";
import { getFirstItem } from "./getFirstItem";
import type { MailInbox } from "./mailInbox";

const REDIRECT_URI = "meltem://auth";

/** Options for a call of the generated client: `api.listBookings({ ...session, query })`. */
export interface ApiSession {
  baseURL: string;
  headers: Record<string, string>;
}

export interface VisitorSession extends ApiSession {
  email: string;
  token: string;
}

export interface StaffSession extends ApiSession {
  cookie: { name: string; value: string; url: string };
}

export async function createVisitorSession(
  baseURL: string,
  inbox: MailInbox,
  email: string,
): Promise<VisitorSession> {
  const codeVerifier = randomBytes(32).toString("hex");
  await api.requestSignInCode({ baseURL, body: { email, locale: "en" } });
  const { data: verification } = await api.verifySignInCode({
    baseURL,
    body: {
      email,
      code: await inbox.receiveSignInCode(email),
      redirectUri: REDIRECT_URI,
      codeChallenge: hash("sha256", codeVerifier, "base64url"),
      state: "state",
    },
  });
  const { data: grant } = await api.createToken({
    baseURL,
    body: {
      grant_type: "authorization_code",
      client_id: "meltem-app",
      code: getFirstItem(new URL(verification.redirectUrl).searchParams.getAll("code")),
      code_verifier: codeVerifier,
      redirect_uri: REDIRECT_URI,
    },
  });
  const token = grant.access_token;
  const headers = { Authorization: `Bearer ${token}`, "Accept-Language": "en" };
  return { baseURL, headers, email, token };
}

export async function createStaffSession(
  baseURL: string,
  inbox: MailInbox,
  email: string,
): Promise<StaffSession> {
  await api.requestStaffSignInCode({ baseURL, body: { email, locale: "en" } });
  const code = await inbox.receiveSignInCode(email);
  const response = await api.verifyStaffSignInCode({ baseURL, body: { email, code } });
  const [name = "", value = ""] = getFirstItem(response.headers["set-cookie"] ?? []).split(/[=;]/);
  return {
    baseURL,
    headers: { Cookie: `${name}=${value}`, "Accept-Language": "en" },
    cookie: { name, value, url: baseURL },
  };
}

export function addIdempotencyKey({
  baseURL,
  headers,
}: ApiSession): ApiSession & { headers: { "Idempotency-Key": string } } {
  return { baseURL, headers: { ...headers, "Idempotency-Key": randomUUID() } };
}
