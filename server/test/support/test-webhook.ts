import { fastify } from "fastify";
import { afterAll, beforeAll, beforeEach } from "vitest";

interface TestWebhook {
  url: string;
  requests: { idempotencyKey: unknown; body: { token: string } }[];
  /** The response status for a device token. The default is 204. */
  statusByToken: Record<string, number>;
}

/** A push webhook on a free loopback port. Call before `setUpTestServer`. */
export function setUpTestWebhook() {
  const webhook: TestWebhook = { url: "", requests: [], statusByToken: {} };
  const app = fastify({ forceCloseConnections: true });
  app.post<{ Body: { token: string } }>("/", ({ headers, body }, reply) => {
    webhook.requests.push({ idempotencyKey: headers["idempotency-key"], body });
    reply.status(webhook.statusByToken[body.token] ?? 204).send();
  });

  beforeAll(async () => {
    webhook.url = await app.listen({ host: "127.0.0.1", port: 0 });
  });
  beforeEach(() => {
    webhook.requests = [];
    webhook.statusByToken = {};
  });
  afterAll(() => app.close());
  return webhook;
}
