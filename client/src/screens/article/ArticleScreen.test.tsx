import { createArticle, createVenue } from "@dev/mock-server/factories/catalogue";
import type { Article } from "@meltem/api-client";
import { pressButton } from "@test/interactions";
import { loadMap } from "@test/map";
import { renderApp } from "@test/renderApp";
import { fireEventAsync, screen } from "@testing-library/react-native";
import { openBrowserAsync } from "expo-web-browser";
import { Linking } from "react-native";

async function openArticle(overrides: Partial<Article>) {
  const article = createArticle(overrides);
  const app = await renderApp({
    path: `/articles/${article.id}`,
    state: { articles: [article], venues: [createVenue()] },
  });
  await screen.findByText(article.summary);
  return app;
}

test("a Markdown heading has the heading role", async () => {
  await openArticle({ body: "## The way up" });

  expect(screen.getByRole("heading", { name: "The way up" })).toBeOnTheScreen();
});

test("an ordered list counts from its first number", async () => {
  await openArticle({ body: "3. Cross the road\n3. Keep left" });

  expect(screen.getByText("3.")).toBeOnTheScreen();
  expect(screen.getByText("4.")).toBeOnTheScreen();
});

test("lines that were wrapped in the source form one paragraph", async () => {
  await openArticle({ body: "Set off **early**,\r\nand take water." });

  expect(
    screen.getByText("Set off early, and take water.", { normalizer: text => text }),
  ).toBeOnTheScreen();
});

test("HTML in the body stays text", async () => {
  await openArticle({ body: "<b>Take water</b>" });

  expect(screen.getByText("<b>Take water</b>")).toBeOnTheScreen();
});

test("a picture in the body is labelled with its alternative text", async () => {
  await openArticle({ body: "![Three white mills](/photos/hilltop-windmills.webp)" });

  expect(screen.getByLabelText("Three white mills")).toBeOnTheScreen();
});

test("a web link opens in the in-app browser", async () => {
  await openArticle({ body: "Read [how it forms](https://example.com/wind)." });

  await fireEventAsync.press(screen.getByRole("link", { name: "how it forms" }));

  expect(openBrowserAsync).toHaveBeenCalledWith("https://example.com/wind");
});

test.each(["[Call](tel:+902520000000)", "[![Call](/photos/sea-taxi.webp)](tel:+902520000000)"])(
  "the link %s opens nothing",
  async body => {
    await openArticle({ body });

    await fireEventAsync.press(screen.getByRole("link"));

    expect(await screen.findByText("This link can’t be opened.")).toBeOnTheScreen();
    expect(openBrowserAsync).not.toHaveBeenCalled();
    expect(Linking.openURL).not.toHaveBeenCalled();
  },
);

test("an article with a location opens it on the map", async () => {
  await openArticle({ title: "Up to the windmills", body: "Take water.", lat: 37.04, lon: 27.43 });

  await pressButton("Show on the map");
  await loadMap();

  expect(await screen.findByRole("heading", { name: "Up to the windmills" })).toBeOnTheScreen();
  expect(screen.queryByText("Take water.")).not.toBeOnTheScreen();
});

test("an article without a location has no map button", async () => {
  await openArticle({ lat: null, lon: null });

  expect(screen.queryByRole("button", { name: "Show on the map" })).not.toBeOnTheScreen();
});

test("an article is readable after an offline restart", async () => {
  const { restartApp } = await openArticle({ body: "Take water." });

  await restartApp({ network: "offline" });

  expect(await screen.findByText("Take water.")).toBeOnTheScreen();
  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
});
