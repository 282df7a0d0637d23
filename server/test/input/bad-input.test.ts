import { describe, expect, it } from "vitest";
import { setUpTestInbox } from "../support/test-inbox.js";
import { setUpTestServer } from "../support/test-server.js";
import { sendRequest } from "./support/api-request.js";
import { createSnapshotReader } from "./support/database-snapshot.js";
import { listBodyMutations, type Mutation, sampleFieldMutations } from "./support/mutations.js";
import { OPERATIONS } from "./support/operations.js";
import { createValidRequest } from "./support/valid-requests.js";

/** Per route. `MAX_MUTATION_COUNT=Infinity` sends every value to every field. */
const MAX_MUTATION_COUNT = Number(process.env.MAX_MUTATION_COUNT ?? 25);

const HEADER_MUTATION: Mutation = {
  description: "malformed headers",
  isInvalid: false,
  mutateRequest: request => ({
    ...request,
    headers: {
      ...request.headers,
      "accept-encoding": ";q=",
      "accept-language": "ÿ;q=x,,*-",
      "idempotency-key": "k".repeat(129),
      "if-none-match": '"',
    },
  }),
};

const inbox = setUpTestInbox();
const server = setUpTestServer(() => ({ smtpUrl: inbox.url }));

describe("malformed and boundary input gives no 5xx, and a refusal changes no data", () => {
  it.each(OPERATIONS)("$id", async operation => {
    const readSnapshot = await createSnapshotReader(server);
    let request = await createValidRequest(server, inbox, operation);
    let snapshot = await readSnapshot();
    const mutations = [
      ...sampleFieldMutations(operation, request, MAX_MUTATION_COUNT),
      ...listBodyMutations(operation),
      HEADER_MUTATION,
    ];

    for (const { description, isInvalid, mutateRequest } of mutations) {
      const response = await sendRequest(server, operation, mutateRequest(request));

      expect.soft(response.status, description).toBeLessThan(500);
      if (isInvalid) {
        expect.soft(response.status, description).toBeGreaterThanOrEqual(400);
      }
      if (!response.ok) {
        expect.soft(await readSnapshot(), description).toEqual(snapshot);
      }
      // A write uses up its version or capacity, and even a refused exchange uses up its code.
      if (response.ok || operation.id === "createToken") {
        if (operation.method !== "get") {
          request = await createValidRequest(server, inbox, operation);
        }
        snapshot = await readSnapshot();
      }
    }

    // Shows that the mutations, and not the request that they started from, caused the refusals.
    const response = await sendRequest(server, operation, request);
    expect(response.ok, response.text).toBe(true);
  });
});
