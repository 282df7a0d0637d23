import { createVenue } from "@dev/mock-server/factories/catalogue";
import { pressButton } from "@test/interactions";
import { launchApp } from "@test/launchApp";
import { render, screen } from "@testing-library/react-native";
import { App } from "@/App";

beforeEach(() => jest.spyOn(console, "error").mockImplementation());

/** Launches into a venue whose malformed response throws during render. */
async function launchIntoCrash() {
  const venue = createVenue({ photos: null });
  return launchApp(
    async services => {
      render(<App services={services} />);
      await screen.findByRole("heading", { name: "Something went wrong" });
    },
    { path: `/venues/${venue.id}`, state: { venues: [venue] } },
  );
}

test("a render error offers a restart", async () => {
  await launchIntoCrash();

  expect(screen.getByRole("button", { name: "Restart Meltem" })).toBeEnabled();
});

test("a restart opens Home without the response or the link that caused the crash", async () => {
  const { server } = await launchIntoCrash();
  server.state.venues = [createVenue()];

  await pressButton("Restart Meltem");

  expect(await screen.findByRole("tab", { name: "Home", selected: true })).toBeOnTheScreen();
});
