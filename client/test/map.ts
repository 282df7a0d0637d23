import { fireEventAsync, screen } from "@testing-library/react-native";

/** Sends the layout and ready events that a phone would, after which the map shows its pins. */
export async function loadMap() {
  const options = { includeHiddenElements: true };
  await fireEventAsync((await screen.findAllByTestId("site-map", options)).at(-1), "layout", {
    nativeEvent: { layout: { width: 390, height: 700 } },
  });
  await fireEventAsync((await screen.findAllByTestId("map-view", options)).at(-1), "mapReady");
}
