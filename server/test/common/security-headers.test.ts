import { expect, it } from "vitest";
import { setUpTestServer } from "../support/test-server.js";

const server = setUpTestServer();

it("forbids a browser to sniff, run or frame a JSON response", async () => {
  const response = await server.createClient().get("/venues");

  expect(response.headers).toMatchObject({
    "content-security-policy": "default-src 'none';frame-ancestors 'none'",
    "x-content-type-options": "nosniff",
  });
});

it("limits a page to its own scripts", async () => {
  const response = await server.createClient().get("/auth/authorize");

  expect(response.headers).toMatchObject({
    "content-type": expect.stringContaining("text/html"),
    "content-security-policy": expect.stringContaining("script-src 'self'"),
  });
});
