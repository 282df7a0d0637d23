import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import { act } from "@testing-library/react-native";
import axios from "axios";
import { getLocales } from "expo-localization";
import { openAuthSessionAsync } from "expo-web-browser";
import { AppState, DeviceEventEmitter, Linking } from "react-native";
import type { Instant } from "@/domain/time";
import { keychain } from "./keychain";

const NETWORK_STATES = {
  online: { isConnected: true, isInternetReachable: true },
  offline: { isConnected: false, isInternetReachable: false },
  noInternet: { isConnected: true, isInternetReachable: false },
  reachabilityUnknown: { isConnected: true, isInternetReachable: null },
};

export type Network = keyof typeof NETWORK_STATES;

// Only Date is faked, since requests to the mock server need real timers.
const REAL_TIMER_APIS = [
  "cancelAnimationFrame",
  "cancelIdleCallback",
  "clearImmediate",
  "clearInterval",
  "clearTimeout",
  "hrtime",
  "nextTick",
  "performance",
  "queueMicrotask",
  "requestAnimationFrame",
  "requestIdleCallback",
  "setImmediate",
  "setInterval",
  "setTimeout",
] as const;

let currentNetwork: Network = "online";

function emitDeviceEvent(name: string, payload: unknown) {
  act(() => DeviceEventEmitter.emit(name, payload));
}

export function setNetwork(network: Network) {
  currentNetwork = network;
  emitDeviceEvent("network", NETWORK_STATES[network]);
}

/** Stops the clock of the app and the mock server at `now`, and brings the app to the foreground. */
export function setNow(now: Instant) {
  jest.useFakeTimers({ now: new Date(now), doNotFake: [...REAL_TIMER_APIS] });
  emitDeviceEvent("appState:change", "background");
  emitDeviceEvent("appState:change", "active");
}

export function setDeviceLanguages(languageCodes: string[]) {
  jest.mocked(getLocales).mockReturnValue(languageCodes.map(languageCode => ({ languageCode })));
}

export function setLaunchLink(path: string) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`meltem:/${path}`);
}

/** Opens a deep link such as "/bookings" in the running app. */
export function openLink(path: string) {
  emitDeviceEvent("url", { url: `meltem:/${path}` });
}

export async function followSignInRedirect(url: string) {
  const response = await axios.get(url, {
    maxRedirects: 0,
    validateStatus: status => status === 302,
  });
  return { type: "success" as const, url: response.headers.location };
}

/** Every row of AsyncStorage and of the keychain. */
export async function readDeviceStorage() {
  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return [...rows, ...keychain];
}

export async function resetDevice() {
  jest.clearAllMocks();
  keychain.clear();
  await AsyncStorage.clear();

  jest.mocked(NetInfo.addEventListener).mockImplementation(listener => {
    listener(NETWORK_STATES[currentNetwork]);
    const subscription = DeviceEventEmitter.addListener("network", listener);
    return () => subscription.remove();
  });
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((name, listener) =>
      DeviceEventEmitter.addListener(`appState:${name}`, listener),
    );
  jest
    .mocked(Linking.addEventListener)
    .mockImplementation((name, listener) => DeviceEventEmitter.addListener(name, listener));
  jest.mocked(openAuthSessionAsync).mockImplementation(followSignInRedirect);
}
