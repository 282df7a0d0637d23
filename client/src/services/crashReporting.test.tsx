import { listTableSlots, updateAccount } from "@meltem/api-client";
import * as Sentry from "@sentry/react-native";
import { keychain } from "@test/keychain";
import { renderWithProviders } from "@test/renderWithProviders";
import { screen, waitFor } from "@testing-library/react-native";
import { NativeModules, Text } from "react-native";
import { CrashBoundary } from "@/screens/crash/CrashBoundary";
import { startCrashReporting } from "./crashReporting";

// The whole JavaScript SDK runs. Only the native module, which would send the envelopes, is a mock.
jest.mock("@sentry/react-native", () => {
  require("react-native").NativeModules.RNSentry = {
    initNativeSdk: jest.fn(async () => true),
    captureEnvelope: jest.fn(async () => true),
    fetchNativeRelease: async () => ({ id: "com.example.app", version: "1.0.0", build: "1" }),
    fetchNativeSdkInfo: async () => null,
    fetchNativePackageName: () => "com.example.app",
    fetchModules: async () => null,
    fetchNativeDeviceContexts: async () => ({
      user: { id: "installation-id" },
      contexts: { device: { name: "Deniz’s phone", model: "Pixel 9" } },
      breadcrumbs: [{ category: "http", data: { url: "https://maps.example.com/37.03441" } }],
    }),
    disableNativeFramesTracking: jest.fn(),
    addBreadcrumb: jest.fn(),
    clearBreadcrumbs: jest.fn(),
    setContext: jest.fn(),
    setTag: jest.fn(),
  };
  return jest.requireActual("@sentry/react-native");
});

const DSN = "https://key@sentry.invalid/1";
const PRIVATE_VALUES = {
  note: "Severe nut allergy",
  email: "deniz@example.com",
  phone: "+90 532 000 00 00",
  token: "kXbQzRwTmNpLvYcHdFgJsAeUoIiKxBqZrWtMnPlVyCh",
  coordinates: "37.03441,27.43054",
};

const { RNSentry } = NativeModules;
const rejectionTracker = {};

function BrokenScreen() {
  throw new RangeError("Invalid time value");
}

/** Starts as a release build on Hermes does. In development the SDK sends each stack trace to Metro. */
function startReleaseReporting() {
  globalThis.HermesInternal = {
    hasPromise: () => true,
    enablePromiseRejectionTracker: tracker => Object.assign(rejectionTracker, tracker),
  };
  globalThis.__DEV__ = false;
  startCrashReporting(DSN);
  globalThis.__DEV__ = true;
}

/** The first event that the SDK has handed to the native module. */
async function readSentEvent() {
  await waitFor(() => expect(RNSentry.captureEnvelope).toHaveBeenCalled());
  const [encodedEnvelope] = RNSentry.captureEnvelope.mock.calls[0];
  const [, , payload] = Buffer.from(encodedEnvelope, "base64").toString().split("\n");
  return JSON.parse(payload);
}

beforeEach(() => {
  Sentry.getIsolationScope().clearBreadcrumbs();
  jest.clearAllMocks();
});

test("without a DSN the SDK is not started", () => {
  const initialClient = Sentry.getClient();

  startCrashReporting(undefined);

  expect(Sentry.getClient()).toBe(initialClient);
});

describe("with a DSN", () => {
  beforeAll(() => {
    ErrorUtils.setGlobalHandler(jest.fn());
    startReleaseReporting();
  });

  test("an unhandled error is reported with the engine's message and its stack", async () => {
    ErrorUtils.getGlobalHandler()(new TypeError("Cannot read property 'name' of null"), false);

    const [exception] = (await readSentEvent()).exception.values;
    expect(exception.value).toBe("Cannot read property 'name' of null");
    expect(exception.stacktrace.frames).not.toHaveLength(0);
  });

  test("an unhandled promise rejection is reported", async () => {
    rejectionTracker.onUnhandled(1, new SyntaxError("Unexpected token"));

    expect((await readSentEvent()).exception.values[0].type).toBe("SyntaxError");
  });

  test("a render error is reported", async () => {
    const consoleError = jest.spyOn(console, "error").mockImplementation();

    await renderWithProviders(
      <CrashBoundary>
        <BrokenScreen />
      </CrashBoundary>,
    );

    const { exception } = await readSentEvent();
    consoleError.mockRestore();
    expect(exception.values.map(({ type }) => type)).toContain("RangeError");
  });

  test("a failed request leaves a breadcrumb without its query", async () => {
    await renderWithProviders(<Text />, { state: { fault: { code: "internal_error" } } });
    const request = listTableSlots({ query: { date: "2027-06-12", partySize: 2 } });

    await request.catch(Sentry.captureException);

    expect((await readSentEvent()).breadcrumbs.map(({ data }) => data)).toEqual([
      { method: "get", path: "/tables/slots", status: 500, code: "internal_error" },
    ]);
  });

  test("the report of a failed write holds neither its body nor the session token", async () => {
    const state = { fault: { code: "service_unavailable" } };
    await renderWithProviders(<Text />, { signedIn: true, state });

    await updateAccount({ body: { phone: PRIVATE_VALUES.phone } }).catch(Sentry.captureException);

    const report = JSON.stringify(await readSentEvent());
    expect(report).not.toContain(PRIVATE_VALUES.phone);
    expect(report).not.toContain(keychain.get("sessionToken"));
  });

  describe.each(Object.entries(PRIVATE_VALUES))("the visitor's %s", (_name, value) => {
    test.each([
      ["an error's message", () => new Error(`Could not save ${value}`)],
      ["an error's cause", () => new Error("Could not save", { cause: new Error(value) })],
      ["JSON in a TypeError", () => new TypeError(`Invalid ${JSON.stringify({ value })}`)],
      ["a thrown object", () => ({ [value]: value })],
      ["a thrown string", () => value],
    ])("is removed from %s", async (_source, createThrownValue) => {
      Sentry.captureException(createThrownValue());

      expect(JSON.stringify(await readSentEvent())).not.toContain(value);
    });
  });

  test.each(["email", "phone", "token", "coordinates"])(
    "an unquoted %s in a TypeError is replaced",
    async name => {
      Sentry.captureException(new TypeError(`Invalid value ${PRIVATE_VALUES[name]}`));

      expect((await readSentEvent()).exception.values[0].value).toBe("Invalid value [Filtered]");
    },
  );

  test("a console breadcrumb does not reach the native SDK", () => {
    Sentry.addBreadcrumb({ category: "console", message: PRIVATE_VALUES.note });

    expect(RNSentry.addBreadcrumb).not.toHaveBeenCalled();
  });

  test("of the native SDK's context, the model is kept and identifying values are removed", async () => {
    Sentry.captureException(new Error("Unexpected state"));

    const event = await readSentEvent();
    expect(event.contexts.device.model).toBe("Pixel 9");
    expect(JSON.stringify(event)).not.toMatch(/Deniz|installation-id|37\.03441/);
  });

  test("a report that cannot be sent is dropped silently", async () => {
    await renderWithProviders(<Text>Home</Text>);
    const consoleSpies = ["log", "warn", "error"].map(method => jest.spyOn(console, method));
    RNSentry.captureEnvelope.mockRejectedValueOnce(new Error("Network request failed"));

    Sentry.captureException(new Error("Unsent report"));
    await readSentEvent();
    await Sentry.flush();

    expect(consoleSpies.flatMap(spy => spy.mock.calls)).toEqual([]);
    expect(screen.root).toHaveTextContent("Home");
  });
});
