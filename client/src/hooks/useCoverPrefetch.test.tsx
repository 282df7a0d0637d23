import {
  createArticle,
  createEvent,
  createHotel,
  createProgramme,
  createRoomType,
  createVenue,
} from "@dev/mock-server/factories/catalogue";
import { setNetwork } from "@test/device";
import { renderApp } from "@test/renderApp";
import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { Image } from "expo-image";

const prefetch = jest.spyOn(Image, "prefetch");

function createPhotos(...names: string[]) {
  return names.map(name => ({ url: `/${name}/full`, listUrl: `/${name}/list`, thumbhash: "" }));
}

beforeEach(() => prefetch.mockResolvedValue(true));

test("a launch downloads each cover of the catalogue to disk, once", async () => {
  const roomTypes = [createRoomType({ photos: createPhotos("room") })];
  const { server } = await renderApp({
    state: {
      venues: [createHotel({ photos: createPhotos("hotel", "lobby"), roomTypes })],
      events: [createEvent({ photos: createPhotos("event") })],
      programmes: [createProgramme({ photos: createPhotos("programme") })],
      articles: [createArticle({ photos: createPhotos("article") })],
    },
  });

  const expectedCalls = ["article", "event", "hotel", "programme", "room"].map(name => [
    `${server.url}/${name}/list`,
    "disk",
  ]);
  await waitFor(() => expect([...prefetch.mock.calls].sort()).toEqual(expectedCalls));
});

test("a failed download is repeated on reconnection", async () => {
  prefetch.mockResolvedValue(false);
  await renderApp({ state: { venues: [createVenue({ photos: createPhotos("venue") })] } });
  await waitFor(() => expect(prefetch).toHaveBeenCalled());
  setNetwork("offline");
  await screen.findByText(/You’re offline/);
  prefetch.mockClear();

  setNetwork("online");

  await waitFor(() => expect(prefetch).toHaveBeenCalled());
});

test("a full-size photo that fails to load is replaced by the downloaded cover", async () => {
  const venue = createVenue({ photos: createPhotos("venue") });
  const { server } = await renderApp({ path: `/venues/${venue.id}`, state: { venues: [venue] } });
  const photo = await screen.findByLabelText(/1 of 1/);

  await fireEventAsync(photo, "error", { nativeEvent: { error: "Network request failed" } });

  expect(photo.props.source).toEqual([{ uri: `${server.url}/venue/list` }]);
});
