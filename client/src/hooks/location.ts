import { useIsFocused } from "@react-navigation/native";
import { queryOptions, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import {
  Accuracy,
  getForegroundPermissionsAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from "expo-location";
import { useEffect, useMemo, useState } from "react";
import { type DeviceLocation, getSiteLocation, type SiteLocation } from "@/domain/map/location";
import { usePois } from "./map";

const FIRST_POSITION_TIMEOUT_MS = 15_000;
const UPDATE_INTERVAL_METERS = 5;
const LOCATING: DeviceLocation = { status: "locating" };
const UNAVAILABLE: DeviceLocation = { status: "unavailable" };

// A query, so that it is read again when the visitor returns from the phone's settings.
const permissionQuery = queryOptions({
  queryKey: ["live", "locationPermission"],
  queryFn: () => getForegroundPermissionsAsync(),
  networkMode: "always",
});

export interface LocationResult<Location> {
  location: Location;
  /** The only call that may show the system's permission prompt. */
  requestLocation(): void;
}

/** Restarts whenever `requestCount` changes. */
function useWatchedPosition(isWatching: boolean, requestCount: number): DeviceLocation {
  const [location, setLocation] = useState(LOCATING);

  useEffect(() => {
    if (!isWatching) return;
    setLocation(previous => (previous.status === "located" ? previous : LOCATING));
    const timer = setTimeout(() => setLocation(UNAVAILABLE), FIRST_POSITION_TIMEOUT_MS);
    const options = {
      accuracy: Accuracy.High,
      distanceInterval: UPDATE_INTERVAL_METERS,
      mayShowUserSettingsDialog: requestCount > 0,
    };
    const subscription = watchPositionAsync(options, ({ coords }) => {
      clearTimeout(timer);
      const position = { lat: coords.latitude, lon: coords.longitude };
      setLocation({ status: "located", position, accuracyMeters: coords.accuracy ?? 0 });
    }).catch(() => setLocation(UNAVAILABLE));

    return () => {
      clearTimeout(timer);
      subscription.then(activeSubscription => activeSubscription?.remove());
    };
  }, [isWatching, requestCount]);

  return location;
}

/** Follows the phone's position while `isEnabled`, the screen is focused and permission is granted. */
export function useDeviceLocation(isEnabled: boolean): LocationResult<DeviceLocation> {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const { data: permission, isPending } = useQuery(permissionQuery);
  const [requestCount, setRequestCount] = useState(0);
  const request = useMutation({
    mutationFn: () => requestForegroundPermissionsAsync(),
    onSuccess(response) {
      queryClient.setQueryData(permissionQuery.queryKey, response);
      setRequestCount(count => count + 1);
    },
  });
  const watchedLocation = useWatchedPosition(
    isEnabled && isFocused && permission?.granted === true,
    requestCount,
  );

  const location = useMemo((): DeviceLocation => {
    if (permission?.granted) return watchedLocation;
    if (isPending || request.isPending) return LOCATING;
    if (permission?.status === PermissionStatus.DENIED)
      return { status: "denied", canAskAgain: permission.canAskAgain };
    return request.isError ? UNAVAILABLE : { status: "notRequested" };
  }, [permission, watchedLocation, isPending, request.isPending, request.isError]);

  return { location, requestLocation: () => request.mutate() };
}

export function useSiteLocation(isEnabled: boolean): LocationResult<SiteLocation> {
  const { location: deviceLocation, requestLocation } = useDeviceLocation(isEnabled);
  const pois = usePois();
  const location = useMemo(() => getSiteLocation(deviceLocation, pois), [deviceLocation, pois]);
  return { location, requestLocation };
}
