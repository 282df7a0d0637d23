import { act } from "@testing-library/react-native";
import * as Location from "expo-location";
import { DeviceEventEmitter, Platform } from "react-native";
import type { Coordinates } from "@/domain/map/coordinates";

type PermissionStatus = "undetermined" | "granted" | "denied";

export interface LocationOptions {
  permission?: PermissionStatus;
  /** The visitor's answer to the permission prompt. */
  promptResponse?: PermissionStatus;
  /** Without one, location services are off. */
  position?: Coordinates;
  accuracyMeters?: number;
  /** What the phone's geocoder knows. */
  addresses?: Record<string, Coordinates>;
}

function toCoords({ lat, lon }: Coordinates, accuracy = 5) {
  return { latitude: lat, longitude: lon, accuracy };
}

export function setLocation({
  permission = "undetermined",
  promptResponse = "granted",
  position,
  accuracyMeters,
  addresses = {},
}: LocationOptions = {}) {
  let status = permission;
  const getPermission = async () => ({
    status,
    granted: status === "granted",
    canAskAgain: status !== "denied",
  });

  jest.mocked(Location.getForegroundPermissionsAsync).mockImplementation(getPermission);
  jest.mocked(Location.requestForegroundPermissionsAsync).mockImplementation(() => {
    if (status === "undetermined") status = promptResponse;
    return getPermission();
  });
  jest.mocked(Location.watchPositionAsync).mockImplementation(async (_options, listener) => {
    if (!position) throw new Error("Location services are disabled");
    listener({ coords: toCoords(position, accuracyMeters) });
    return DeviceEventEmitter.addListener("position", listener);
  });
  jest.mocked(Location.geocodeAsync).mockImplementation(async address => {
    if (Platform.OS === "android" && status !== "granted")
      throw new Error("Not authorized to use location services");
    return address in addresses ? [toCoords(addresses[address])] : [];
  });
}

export function emitPosition(position: Coordinates) {
  act(() => DeviceEventEmitter.emit("position", { coords: toCoords(position) }));
}
