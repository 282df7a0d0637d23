import { expect, it } from "vitest";
import { setUpTestServer } from "../support/test-server.js";

const server = setUpTestServer();

it("reports ok while the database answers", async () => {
  const response = await server.createClient().get("/health");

  expect(response.body).toEqual({ status: "ok" });
});

it("sends HSTS when the public address uses https", async () => {
  const response = await server.createClient().get("/health");

  expect(response.headers["strict-transport-security"]).toMatch(/max-age=31536000/);
});
