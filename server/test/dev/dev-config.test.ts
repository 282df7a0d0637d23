import { describe, expect, it } from "vitest";
import { parseDevConfig } from "../../dev/dev-config.js";

function isRedirectAllowed(uri: string) {
  return parseDevConfig({}).allowedRedirectUris.some(entry =>
    typeof entry === "string" ? entry === uri : entry.test(uri),
  );
}

describe("parseDevConfig", () => {
  it("needs no variable", () => {
    expect(parseDevConfig({})).toMatchObject({
      databaseUrl: "postgres://postgres:postgres@localhost:5432/meltem",
      publicUrl: "http://localhost:3000",
      smtpUrl: "smtp://127.0.0.1:1025",
      mailInbox: { smtpPort: 1025, webPort: 1080 },
    });
  });

  it("derives the public address from PORT", () => {
    expect(parseDevConfig({ PORT: "4000" }).publicUrl).toBe("http://localhost:4000");
  });

  it("has no mail inbox when SMTP_URL is set", () => {
    const smtpUrl = "smtp://127.0.0.1:2525";

    expect(parseDevConfig({ SMTP_URL: smtpUrl })).toMatchObject({ smtpUrl, mailInbox: null });
  });

  it.each(["meltem://auth", "exp://192.168.1.20:8081/--/auth", "http://localhost:5173/auth"])(
    "allows the sign-in redirect %s",
    uri => {
      expect(isRedirectAllowed(uri)).toBe(true);
    },
  );

  it.each([
    "exp://other.example:8081/--/auth",
    "http://localhost.other.example:80/auth",
    "http://localhost:80@other.example/auth",
  ])("refuses the sign-in redirect %s", uri => {
    expect(isRedirectAllowed(uri)).toBe(false);
  });
});
