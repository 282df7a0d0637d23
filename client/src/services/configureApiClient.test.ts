import { setImmediate } from "node:timers/promises";
import { issueToken } from "@dev/mock-server/routes/auth";
import { type MockServer, startMockServer } from "@dev/mock-server/server";
import { createMockState } from "@dev/mock-server/state";
import { getAccount, listVenues } from "@meltem/api-client";
import axios from "axios";
import { configureApiClient } from "./configureApiClient";

let server: MockServer;
let token: string;
const onUnauthorized = jest.fn();
const onRequestFailed = jest.fn();

beforeEach(async () => {
  server = await startMockServer(createMockState());
  token = issueToken(server.state, server.state.accounts[0]);
  onUnauthorized.mockClear();
  configureApiClient({
    apiUrl: server.url,
    getLocale: () => "tr",
    getToken: () => token,
    onUnauthorized,
    onRequestFailed,
  });
});

afterEach(async () => {
  jest.useRealTimers();
  await server.close();
});

test("a request carries the bearer token and the language", async () => {
  await getAccount();

  expect(server.getRequests("GET /account")[0].headers).toMatchObject({
    authorization: `Bearer ${token}`,
    "accept-language": "tr",
  });
});

test.each([
  ["capacity_unavailable", 409],
  ["internal_error", 500],
])("a %s response rejects with its problem details", async (code, status) => {
  await axios.put(`${server.url}/mock/fault`, { code });

  await expect(listVenues()).rejects.toMatchObject({ code, problem: { status } });
});

test("a request times out after 10 seconds", async () => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate"] });
  server.state.fault = { code: "timeout" };
  const request = listVenues();
  while (server.getRequests("GET /venues").length === 0) await setImmediate();

  jest.advanceTimersByTime(10_000);

  await expect(request).rejects.toMatchObject({ code: "timeout" });
});

test("a refused connection rejects as unreachable", async () => {
  await server.close();

  await expect(listVenues()).rejects.toMatchObject({ code: "unreachable" });
});

test("a 401 for the current token is reported", async () => {
  token = "revoked";

  await expect(getAccount()).rejects.toMatchObject({ code: "unauthenticated" });

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test("a 401 for an earlier session's token is not reported", async () => {
  const getToken = jest.fn().mockReturnValueOnce("revoked").mockReturnValue(token);
  configureApiClient({
    apiUrl: server.url,
    getLocale: () => "tr",
    getToken,
    onUnauthorized,
    onRequestFailed,
  });

  await expect(getAccount()).rejects.toMatchObject({ code: "unauthenticated" });

  expect(onUnauthorized).not.toHaveBeenCalled();
});
