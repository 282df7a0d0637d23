import { expect, it } from "vitest";
import { setUpTestServer } from "../support/test-server.js";

const server = setUpTestServer();

it("answers an unknown route with problem details", async () => {
  const response = await server.createClient().get("/unknown");

  expect(response.type).toBe("application/problem+json");
  expect(response.body).toMatchObject({ status: 404, code: "not_found", title: "Not Found" });
});

it("answers malformed JSON with 400", async () => {
  const response = await server.createClient().post("/auth/code").type("json").send("{");

  expect(response.body).toMatchObject({ status: 400, code: "invalid_request" });
});

it("answers an oversized body with 413", async () => {
  const response = await server
    .createClient()
    .post("/auth/code")
    .send({ email: "a".repeat(300_000) });

  expect(response.body).toMatchObject({ status: 413, code: "payload_too_large" });
});
