import { createPosition } from "@dev/mock-server/factories/map";
import { useIsFocused } from "@react-navigation/native";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform, StyleSheet, View } from "react-native";
import MapView, { Marker, Polygon, Polyline } from "react-native-maps";
import { mapColors } from "@/ui/tokens";
import { NativeMapCanvas } from "./NativeMapCanvas";

jest.mock("@react-navigation/native", () => ({ useIsFocused: jest.fn() }));

const triangle = [createPosition(0, 0), createPosition(50, 0), createPosition(0, 50)];
const routeLine = { id: "route", positions: triangle, color: "#0066D6", width: 5 };

function createMarker(id: string, onPress = jest.fn()) {
  return {
    id,
    position: triangle[0],
    size: { width: 44, height: 80 },
    anchorY: 20,
    zIndex: 1,
    content: <View />,
    action: { label: id, onPress },
  };
}

function renderCanvas(overrides = {}) {
  const props = {
    size: { width: 400, height: 800 },
    camera: { center: triangle[0], metersPerPoint: 2 },
    polygons: [{ id: "sea", outline: triangle, fillColor: mapColors.water }],
    lines: [routeLine],
    markers: [createMarker("Keten")],
    interactive: true,
    onScaleChange: jest.fn(),
    onPress: jest.fn(),
    ...overrides,
  };
  render(<NativeMapCanvas {...props} />);
  fireEvent(screen.getByTestId("map-view"), "mapReady");
  return {
    props,
    updateProps: changes => screen.rerender(<NativeMapCanvas {...props} {...changes} />),
  };
}

function getMapProps() {
  return screen.UNSAFE_getByType(MapView).props;
}

function emitRegion(region) {
  fireEvent(screen.getByTestId("map-view"), "regionChangeComplete", { nativeEvent: { region } });
}

function listMarkerLabels() {
  return screen.getAllByRole("button").map(marker => marker.props.accessibilityLabel);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(useIsFocused).mockReturnValue(true);
});

afterEach(() => jest.useRealTimers());

describe("NativeMapCanvas", () => {
  test("turns off the provider's map only where that is supported", () => {
    renderCanvas();

    expect(getMapProps().mapType).toBe(Platform.select({ android: "none", ios: undefined }));
  });

  test("stacks an opaque ground, the areas and the route in that order", () => {
    renderCanvas();

    const shapes = [
      ...screen.UNSAFE_getAllByType(Polygon),
      ...screen.UNSAFE_getAllByType(Polyline),
    ];

    expect(shapes.map(shape => shape.props)).toMatchObject([
      { fillColor: mapColors.land, zIndex: 0 },
      { fillColor: mapColors.water, zIndex: 1 },
      { strokeColor: routeLine.color, zIndex: 2 },
    ]);
  });

  test("leaves the polygons untouched when the route changes", () => {
    const { updateProps } = renderCanvas();
    const polygonProps = screen.UNSAFE_getAllByType(Polygon)[1].props;

    updateProps({ lines: [{ ...routeLine, positions: triangle.slice(1) }] });

    expect(screen.UNSAFE_getAllByType(Polygon)[1].props).toBe(polygonProps);
  });

  test("adds the route again when the areas change, so that it stays on top", () => {
    const { updateProps } = renderCanvas();
    const polyline = screen.UNSAFE_getByType(Polyline).instance;

    updateProps({ polygons: [{ id: "park", outline: triangle, fillColor: mapColors.garden }] });

    expect(screen.UNSAFE_getByType(Polyline).instance === polyline).toBe(false);
  });

  test("anchors a marker at the same point for both providers", () => {
    renderCanvas();

    expect(screen.UNSAFE_getByType(Marker).props).toMatchObject({
      anchor: { x: 0.5, y: 0.25 },
      centerOffset: { x: 0, y: 20 },
    });
  });

  test("stops redrawing a marker after it has appeared", () => {
    renderCanvas();

    act(() => jest.runOnlyPendingTimers());

    expect(screen.UNSAFE_getByType(Marker).props.tracksViewChanges).toBe(false);
  });

  test("appends a new marker after those already mounted", () => {
    const { updateProps } = renderCanvas();

    updateProps({ markers: [createMarker("Telve"), createMarker("Keten")] });

    expect(listMarkerLabels()).toEqual(["Keten", "Telve"]);
  });

  test("exempts every child from React Native's zIndex sorting, on Android only", () => {
    renderCanvas();

    const staticChildren = [Polygon, Polyline, Marker]
      .flatMap(type => screen.UNSAFE_getAllByType(type))
      .filter(child => StyleSheet.flatten(child.props.style)?.position === "static");

    expect(staticChildren.length).toBe(Platform.select({ android: 4, ios: 0 }));
  });

  test("runs a marker's action on a press", () => {
    const onPress = jest.fn();
    renderCanvas({ markers: [createMarker("Keten", onPress)] });

    fireEvent.press(screen.getByRole("button", { name: "Keten" }), { stopPropagation: jest.fn() });

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test("does not report a marker press as a map press", () => {
    const { props } = renderCanvas();

    fireEvent.press(screen.getByTestId("map-view"), { nativeEvent: { action: "marker-press" } });

    expect(props.onPress).not.toHaveBeenCalled();
  });

  test("reports the scale after a zoom", () => {
    const { props } = renderCanvas();
    const { initialRegion } = getMapProps();

    emitRegion({ ...initialRegion, longitudeDelta: initialRegion.longitudeDelta / 4 });

    expect(props.onScaleChange).toHaveBeenCalledWith(expect.closeTo(0.5));
  });

  test("animates to a new camera", () => {
    const animateToRegion = jest.spyOn(MapView.prototype, "animateToRegion");
    const { updateProps } = renderCanvas();

    updateProps({ camera: { center: triangle[1], metersPerPoint: 1 } });

    expect(animateToRegion.mock.lastCall[0]).toMatchObject({
      latitude: triangle[1].lat,
      longitude: triangle[1].lon,
    });
  });

  test("keeps its markers unchanged while the screen is hidden", () => {
    const { updateProps } = renderCanvas();
    jest.mocked(useIsFocused).mockReturnValue(false);
    updateProps({});

    updateProps({ markers: [createMarker("Telve")] });

    expect(listMarkerLabels()).toEqual(["Keten"]);
  });

  test("is remounted at the last region on returning to the screen, on Android only", () => {
    const { updateProps } = renderCanvas();
    const { initialRegion } = getMapProps();
    const pannedRegion = { ...initialRegion, longitude: 27.5 };
    emitRegion(pannedRegion);

    for (const isFocused of [false, true]) {
      jest.mocked(useIsFocused).mockReturnValue(isFocused);
      updateProps({});
    }

    expect(getMapProps().initialRegion).toEqual(
      Platform.select({ android: pannedRegion, ios: initialRegion }),
    );
  });
});
