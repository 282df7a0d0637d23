import NetInfo from "@react-native-community/netinfo";
import { onlineManager } from "@tanstack/react-query";
import { resetDevice, setNetwork } from "@test/device";
import { Platform } from "react-native";
import { subscribeToDeviceStatus } from "./deviceStatus";

let unsubscribe: () => void;

beforeEach(async () => {
  await resetDevice();
  unsubscribe = subscribeToDeviceStatus();
});

afterEach(() => unsubscribe());

test("NetInfo probes no third-party server", () => {
  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall;

  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test("a connection without internet access counts as offline on Android only", () => {
  setNetwork("noInternet");

  expect(onlineManager.isOnline()).toBe(Platform.select({ android: false, ios: true }));
});
