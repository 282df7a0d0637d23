import { issueToken } from "@dev/mock-server/routes/auth";
import { type MockServer, startMockServer } from "@dev/mock-server/server";
import { createMockState, type MockState } from "@dev/mock-server/state";
import { cleanupAsync, configure } from "@testing-library/react-native";
import { createInstant, type Instant } from "@/domain/time";
import { nativeServices } from "@/services/native";
import type { Services } from "@/services/Services";
import {
  type Network,
  resetDevice,
  setDeviceLanguages,
  setLaunchLink,
  setNetwork,
  setNow,
} from "./device";
import { type LocationOptions, setLocation } from "./location";
import { type NotificationOptions, resetNotifications } from "./notifications";

/** A Thursday. */
const DEFAULT_NOW = createInstant("2027-06-10", "12:00");

interface RestartOptions {
  /** The deep link that launches the app. */
  path?: string;
  network?: Network;
}

export interface LaunchOptions extends RestartOptions {
  /** Replaces parts of the mock server's initial state. */
  state?: Partial<MockState>;
  /** Starts with a session for the first of `state.accounts`. */
  signedIn?: boolean;
  deviceLanguages?: string[];
  now?: Instant;
  location?: LocationOptions;
  notifications?: NotificationOptions;
  services?: Partial<Services>;
}

let server: MockServer | undefined;

configure({ asyncUtilTimeout: 15_000 });

// Responses and timers fire between a test's steps, where React schedules updates as on a phone.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  await cleanupAsync();
  await server?.close();
  server = undefined;
  jest.useRealTimers();
});

/** Calls `mount` on an empty phone, with services that reach the test's own mock server. */
export async function launchApp(
  mount: (services: Services) => Promise<void>,
  options: LaunchOptions,
) {
  await resetDevice();
  setNow(options.now ?? DEFAULT_NOW);
  setDeviceLanguages(options.deviceLanguages ?? ["en"]);
  setLocation(options.location);
  resetNotifications(options.notifications);

  server = await startMockServer({ ...createMockState(), ...options.state });
  const services = { ...nativeServices, apiUrl: server.url, ...options.services };
  if (options.signedIn) {
    await services.tokenStorage.setToken(issueToken(server.state, server.state.accounts[0]));
  }

  /** Closes the app and launches it again on the same storage. */
  async function restartApp({ path = options.path, network }: RestartOptions = {}) {
    await cleanupAsync();
    setNetwork(network ?? "online");
    setLaunchLink(path ?? "/");
    await mount(services);
  }

  await restartApp(options);
  return { server, restartApp };
}
