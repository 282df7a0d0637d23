import { randomUUID } from "node:crypto";
import { setTimeout } from "node:timers/promises";
import type { ServerProcess } from "../../support/server-process.js";

const RETRY_DELAY_MS = 50;
const MAX_ATTEMPT_COUNT = 200;

/** The status recorded when a connection is refused, or closed before the response. */
export const NO_RESPONSE = 0;

/** The header that signs a visitor or a staff member in. */
export type Credentials = Record<string, string>;

/** Alternates between the servers like a load balancer, and records what they answered. */
export class LoadClient {
  /** Every status received, those that were retried included. */
  readonly statuses = new Set<number>();
  /** Each request has a unique `note`, by which a duplicate row can be found. */
  readonly acknowledgedBookings: { id: string; note: string }[] = [];
  private requestCount = 0;

  constructor(private readonly servers: ServerProcess[]) {}

  private async sendRequest(
    headers: Record<string, string>,
    method: string,
    path: string,
    body?: object,
  ) {
    const server = this.servers[this.requestCount++ % this.servers.length];
    const { status, text } = await fetch(`${server?.url}${path}`, {
      method,
      headers: body ? { ...headers, "content-type": "application/json" } : headers,
      body: JSON.stringify(body),
    })
      .then(async response => ({ status: response.status, text: await response.text() }))
      .catch(() => ({ status: NO_RESPONSE, text: "" }));
    this.statuses.add(status);
    return { status, body: text === "" ? undefined : JSON.parse(text) };
  }

  /** Repeats the request after a 503 or a lost connection. */
  async sendWithRetries(
    headers: Record<string, string>,
    method: string,
    path: string,
    body?: object,
  ) {
    for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
      const response = await this.sendRequest(headers, method, path, body);
      if (response.status !== 503 && response.status !== NO_RESPONSE) {
        return response;
      }
      await setTimeout(RETRY_DELAY_MS);
    }
    throw new Error(`${method} ${path} failed ${MAX_ATTEMPT_COUNT} times`);
  }

  async createBooking(visitor: Credentials, request: object, key: string = randomUUID()) {
    const headers = { ...visitor, "idempotency-key": key };
    const body = { ...request, note: key };
    const response = await this.sendWithRetries(headers, "POST", "/bookings", body);
    if (response.status === 201) {
      this.acknowledgedBookings.push(response.body);
    }
    return response;
  }
}

/** Maps `items` in order, with at most `concurrency` calls of `action` in progress. */
export async function mapConcurrently<Item, Result>(
  items: Item[],
  concurrency: number,
  action: (item: Item, index: number) => Promise<Result>,
) {
  const results: Result[] = [];
  const sharedIterator = items.entries();
  async function runWorker() {
    for (const [index, item] of sharedIterator) {
      results[index] = await action(item, index);
    }
  }
  await Promise.all(Array.from({ length: concurrency }, runWorker));
  return results;
}
