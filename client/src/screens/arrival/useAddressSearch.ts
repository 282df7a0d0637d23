import type { Origin } from "@meltem/api-client";
import { type UseMutationResult, useMutation } from "@tanstack/react-query";
import { geocodeAsync } from "expo-location";
import { matchOrigins } from "@/domain/driving/matchOrigins";
import type { Coordinates } from "@/domain/map/coordinates";

export interface AddressMatch extends Coordinates {
  name: string;
}

export function useAddressSearch(
  origins: Origin[],
): UseMutationResult<AddressMatch[], Error, string> {
  return useMutation({
    async mutationFn(address: string): Promise<AddressMatch[]> {
      // The geocoder rejects when offline, and on Android without location permission.
      const [result] = await geocodeAsync(address).catch(() => []);
      if (!result) return matchOrigins(address, origins);
      return [{ name: address, lat: result.latitude, lon: result.longitude }];
    },
  });
}
