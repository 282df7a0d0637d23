import type { LatLng, Region } from "react-native-maps";
import { type Camera, getVisibleBounds, type Size } from "@/domain/map/camera";
import { type Coordinates, projectPosition } from "@/domain/map/coordinates";

export function toLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

export function toRegion(camera: Camera, size: Size): Region {
  const { south, north, west, east } = getVisibleBounds(camera, size);
  // With half the height, the width alone decides the zoom, whatever padding the platform adds.
  return {
    ...toLatLng(camera.center),
    latitudeDelta: (north - south) / 2,
    longitudeDelta: east - west,
  };
}

export function getMetersPerPoint(region: Region, size: Size): number {
  const lat = region.latitude;
  return projectPosition({ lat, lon: region.longitudeDelta }, { lat, lon: 0 }).x / size.width;
}
