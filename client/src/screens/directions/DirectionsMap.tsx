import { useAtomValue } from "jotai";
import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createLocationPin, createPoiPin, type MapPin } from "@/components/map/pins";
import { createRouteLines } from "@/components/map/routeLines";
import { PIN_PADDING, SiteMap } from "@/components/map/SiteMap";
import { useClosureOverlay } from "@/components/map/useClosureOverlay";
import type { Coordinates } from "@/domain/map/coordinates";
import type { SiteLocation } from "@/domain/map/location";
import { sampleLine } from "@/domain/map/outlines";
import type { RouteStep } from "@/domain/routing/steps";
import { usePois } from "@/hooks/map";
import type { MapLine } from "@/services/MapCanvas";
import { stepFreeAtom } from "@/state/stepFree";
import { colors, layout, mapColors, radii, spacing } from "@/ui/tokens";
import { ENDPOINTS_CLEARANCE } from "./DirectionsSheet";
import { getStepIcon } from "./stepIcons";
import type { DirectionsResult } from "./useDirections";

type DirectionsMapProps = {
  directions: DirectionsResult;
  location: SiteLocation;
  /** One past the last step is the arrival. */
  selectedStepIndex: number | null;
  height: number;
};

const LINK_LINE_STYLE = { color: colors.accent, width: 3, dashPattern: [1, 5] };

function getMidpoint({ nodes, start }: RouteStep): Coordinates {
  const samples = sampleLine(nodes, 1);
  return samples[Math.floor(samples.length / 2)]?.position ?? start;
}

function listConnectorPins(steps: RouteStep[]): MapPin[] {
  return steps
    .filter(step => step.kind !== "walk")
    .map(step => ({
      id: `${step.kind}:${step.start.id}:${step.end.id}`,
      position: getMidpoint(step),
      variant: "waypoint",
      color: "text",
      icon: getStepIcon(step),
    }));
}

function listLines(
  { from, to, route, steps }: DirectionsResult,
  selectedStepIndex: number | null,
): MapLine[] {
  if (!from || !to || !route) return [];
  // Pins stand beside the paths, so dots link each one to its end of the route.
  const links = [
    {
      ...LINK_LINE_STYLE,
      id: "start-link",
      positions: [from.position, ...route.nodes.slice(0, 1)],
    },
    { ...LINK_LINE_STYLE, id: "end-link", positions: [...route.nodes.slice(-1), to.position] },
  ];
  if (selectedStepIndex === null) return [...links, ...createRouteLines("route", route.nodes)];
  return [
    ...links,
    ...createRouteLines("route", route.nodes, mapColors.inactiveRoute),
    ...createRouteLines("step", steps[selectedStepIndex]?.nodes ?? []),
  ];
}

function listFocusPositions(
  { from, to, route, steps }: DirectionsResult,
  selectedStepIndex: number | null,
): Coordinates[] {
  const endpoints = [from, to].flatMap(endpoint => endpoint?.position ?? []);
  if (selectedStepIndex === null) return [...endpoints, ...(route?.nodes ?? [])];
  return steps[selectedStepIndex]?.nodes ?? endpoints.slice(-1);
}

export function DirectionsMap({
  directions,
  location,
  selectedStepIndex,
  height,
}: DirectionsMapProps): ReactElement {
  const insets = useSafeAreaInsets();
  const pois = usePois();
  const stepFree = useAtomValue(stepFreeAtom);
  const closureOverlay = useClosureOverlay();
  const { from, to, route, steps, blockingEdges } = directions;

  const pins = useMemo(() => {
    const landmarks = pois.filter(
      poi => poi.type !== "amenity" && poi.id !== from?.poi?.id && poi.id !== to?.poi?.id,
    );
    return [
      ...(to?.poi ? [createPoiPin(to.poi, "highlighted")] : []),
      ...(from?.poi && from.poi !== to?.poi ? [createPoiPin(from.poi, "stop")] : []),
      ...(location.status === "onSite" ? [createLocationPin(location.position)] : []),
      ...listConnectorPins(steps),
      ...closureOverlay.pins,
      ...landmarks.map(poi => createPoiPin(poi, "landmark")),
    ];
  }, [pois, from, to, location, steps, closureOverlay]);
  const lines = useMemo(
    () => [...closureOverlay.lines, ...listLines(directions, selectedStepIndex)],
    [closureOverlay, directions, selectedStepIndex],
  );

  const focus = {
    // The route shortens as the visitor walks, which must not move the camera.
    key: [
      from?.poi?.id,
      to?.poi?.id,
      stepFree,
      route === null,
      blockingEdges.length,
      selectedStepIndex,
    ].join(),
    positions: listFocusPositions(directions, selectedStepIndex),
    padding: {
      top: insets.top + ENDPOINTS_CLEARANCE + PIN_PADDING.top - spacing.md,
      bottom: radii.sheet + PIN_PADDING.bottom,
      horizontal: PIN_PADDING.horizontal,
    },
  };

  // The steps say everything that the map shows, so screen readers skip it.
  return (
    <View aria-hidden style={[styles.map, { height }]}>
      <SiteMap interactive pins={pins} lines={lines} focus={focus} style={layout.fill} />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { position: "absolute", top: 0, left: 0, right: 0 },
});
