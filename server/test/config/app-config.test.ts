import { describe, expect, it } from "vitest";
import { parseConfig } from "../../src/config/app-config.js";
import { assertProductionConfig } from "../../src/config/production-config.js";
import { TEST_ENVIRONMENT } from "../support/test-server.js";

describe("parseConfig", () => {
  it("names a missing variable", () => {
    const environment = { ...TEST_ENVIRONMENT, DATABASE_URL: undefined };

    expect(() => parseConfig(environment)).toThrow(/DATABASE_URL/);
  });

  it("treats an empty variable as unset", () => {
    const config = parseConfig({ ...TEST_ENVIRONMENT, PORT: "", PUSH_WEBHOOK_URL: "" });

    expect(config).toMatchObject({ port: 3000, pushWebhookUrl: null });
  });

  it.each(["https://user:secret@push.example", "not a URL"])(
    "refuses the PUSH_WEBHOOK_URL %s",
    url => {
      const environment = { ...TEST_ENVIRONMENT, PUSH_WEBHOOK_URL: url };

      expect(() => parseConfig(environment)).toThrow(/PUSH_WEBHOOK_URL/);
    },
  );

  it("removes the trailing slash of PUBLIC_URL", () => {
    const config = parseConfig({ ...TEST_ENVIRONMENT, PUBLIC_URL: "https://meltem.example/" });

    expect(config.publicUrl).toBe("https://meltem.example");
  });

  it("accepts addresses and CIDR ranges in TRUSTED_PROXIES", () => {
    const config = parseConfig({ ...TEST_ENVIRONMENT, TRUSTED_PROXIES: "::1, 10.0.0.0/8" });

    expect(config.trustedProxies).toBe("::1, 10.0.0.0/8");
  });

  it("names TRUSTED_PROXIES if it holds a host name", () => {
    const environment = { ...TEST_ENVIRONMENT, TRUSTED_PROXIES: "localhost" };

    expect(() => parseConfig(environment)).toThrow("TRUSTED_PROXIES");
  });
});

describe("assertProductionConfig", () => {
  it.each([
    ["PUBLIC_URL", "http://meltem.example"],
    ["PUSH_WEBHOOK_URL", "http://push.example/messages"],
  ])("refuses an unencrypted %s", (variableName, url) => {
    const config = parseConfig({ ...TEST_ENVIRONMENT, [variableName]: url });

    expect(() => assertProductionConfig(config)).toThrow(variableName);
  });

  it("accepts an unencrypted push webhook on loopback", () => {
    const config = parseConfig({ ...TEST_ENVIRONMENT, PUSH_WEBHOOK_URL: "http://127.0.0.1:8080" });

    expect(() => assertProductionConfig(config)).not.toThrow();
  });
});
