import { describe, expect, it } from "vitest";
import { CODE_CHALLENGE, REDIRECT_URI, VISITOR_EMAIL } from "../support/sign-in.js";
import { setUpTestInbox } from "../support/test-inbox.js";
import { setUpTestServer } from "../support/test-server.js";

const inbox = setUpTestInbox();
const server = setUpTestServer(() => ({
  smtpUrl: inbox.url,
  allowedRedirectUris: [REDIRECT_URI, /^exp:\/\/localhost:\d+\/--\/auth$/],
}));

function getPage(overrides = {}) {
  return server
    .createClient()
    .get("/auth/authorize")
    .query({
      response_type: "code",
      client_id: "meltem-app",
      redirect_uri: REDIRECT_URI,
      code_challenge: CODE_CHALLENGE,
      code_challenge_method: "S256",
      state: "state",
      ...overrides,
    });
}

describe("GET /auth/authorize", () => {
  it.each([
    ["tr", "en", "tr"],
    ["de tr-TR en", "en", "tr"],
    ["en-GB", "tr", "en"],
    [undefined, "tr-TR", "tr"],
    ["de", "de", "en"],
  ])("with ui_locales %s and Accept-Language %s is in %s", async (uiLocales, header, expected) => {
    const response = await getPage({ ui_locales: uiLocales }).set("accept-language", header);

    expect(response.text).toContain(`<html lang="${expected}">`);
  });

  it("accepts a redirect URI that matches an allowed pattern", async () => {
    await getPage({ redirect_uri: "exp://localhost:8081/--/auth" })
      .expect(200)
      .expect("content-type", /html/);
  });

  it("lets a popup keep its opener", async () => {
    await getPage().expect("cross-origin-opener-policy", "unsafe-none");
  });

  it("sends no mail itself, so that fetching the link has no effect", async () => {
    await getPage({ login_hint: VISITOR_EMAIL }).expect(200);

    expect(inbox.messages).toEqual([]);
  });

  it("keeps markup in login_hint and state as text", async () => {
    const response = await getPage({ login_hint: '"><b>hint', state: '"><b>state' }).expect(200);

    expect(response.text).not.toContain("<b>");
  });

  it("serves each asset that the page refers to", async () => {
    const { text } = await getPage();
    const assetPaths = text.match(/\/auth\/assets\/[^"]+/g) ?? [];

    const responses = await Promise.all(assetPaths.map(path => server.createClient().get(path)));

    expect(responses.map(response => response.status)).toEqual([200, 200, 200, 200]);
  });

  it.each([
    ["an unknown client", { client_id: "other-app" }],
    ["a redirect URI that is not allowed", { redirect_uri: "https://other.example/auth" }],
    [
      "a redirect URI that only starts like an allowed one",
      { redirect_uri: "meltem://auth.other" },
    ],
    ["no code challenge", { code_challenge: undefined }],
    ["the plain challenge method", { code_challenge_method: "plain" }],
    ["the implicit flow", { response_type: "token" }],
  ])("answers %s with an error page and no redirect", async (_name, overrides) => {
    const response = await getPage(overrides).expect(400).expect("content-type", /html/);

    expect(response.headers.location).toBeUndefined();
    expect(response.text).toContain("This sign-in link doesn’t work");
    expect(response.text).not.toContain("<form");
  });
});
