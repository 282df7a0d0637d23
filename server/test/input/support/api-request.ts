import { randomUUID } from "node:crypto";
import type { TestInbox } from "../../support/test-inbox.js";
import type { TestServer } from "../../support/test-server.js";
import type { Operation } from "./operations.js";

export const MULTIPART_TYPE = "multipart/form-data";

export interface ApiRequest {
  path?: Record<string, unknown>;
  query?: Record<string, unknown>;
  /** A string is sent as it is. */
  body?: object | string;
  file?: Buffer;
  headers?: Record<string, string>;
}

/** By operation id. Each creates the rows that its route needs, and returns a valid request. */
export type RequestFactories = Record<
  string,
  (server: TestServer, inbox: TestInbox) => ApiRequest | Promise<ApiRequest>
>;

export function createBearerHeaders({ token }: { token: string }) {
  return { authorization: `Bearer ${token}` };
}

export function sendRequest(server: TestServer, operation: Operation, request: ApiRequest) {
  const path = operation.path.replaceAll(/{(\w+)}/g, (_, name) =>
    encodeValue(request.path?.[name]),
  );
  const test = server.createClient()[operation.method](path).query(encodeQuery(request.query));
  if (request.file) {
    test.attach("file", request.file, "upload");
  } else if (operation.contentType) {
    const { body } = request;
    const isForm = operation.contentType === "application/x-www-form-urlencoded";
    test
      .type(operation.contentType)
      .send(isForm && typeof body === "object" ? encodeQuery(body) : body);
  }
  return test.set({ "idempotency-key": randomUUID(), ...request.headers });
}

/** An array repeats its parameter. */
function encodeQuery(query: object = {}) {
  return Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, value]) => [value].flat().map(item => `${name}=${encodeValue(item)}`))
    .join("&");
}

function encodeValue(value: unknown) {
  return encodeURIComponent(String(value).toWellFormed());
}
