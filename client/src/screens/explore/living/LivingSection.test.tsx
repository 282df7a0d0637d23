import { createEnquiry, createResidence } from "@dev/mock-server/factories/enquiries";
import { pressButton } from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { fireEventAsync, screen } from "@testing-library/react-native";

const path = "/explore?tab=living";

test("the bedroom filter keeps only the residences with that many bedrooms", async () => {
  const venues = [
    createResidence({ name: "Marina Apartments" }, { bedrooms: 2 }),
    createResidence({ name: "Cape Villas" }, { bedrooms: 5 }),
  ];
  await renderApp({ path, state: { venues } });

  await fireEventAsync.press(await screen.findByRole("checkbox", { name: "2 bedrooms" }));

  expect(await screen.findByText("1 result")).toBeOnTheScreen();
  expect(screen.getByText("Marina Apartments")).toBeOnTheScreen();
  expect(screen.queryByText("Cape Villas")).not.toBeOnTheScreen();
});

test("a card opens the residence with its size, bedrooms, features and location", async () => {
  const details = { sizeM2: 240, bedrooms: 4, features: ["Private pool"] };
  const residence = createResidence({ locationName: "The Cape" }, details);
  await renderApp({ path, state: { venues: [residence] } });

  await pressButton(/^Zeytin Villas/);

  expect(await screen.findByLabelText("Size, 240 m²")).toBeOnTheScreen();
  expect(screen.getByLabelText("Bedrooms, 4")).toBeOnTheScreen();
  expect(screen.getByText("Private pool")).toBeOnTheScreen();
  expect(screen.getByText("The Cape")).toBeOnTheScreen();
});

test("a visitor with enquiries can open them from the section", async () => {
  const enquiry = createEnquiry();
  await renderApp({
    path,
    signedIn: true,
    state: { venues: [createResidence()], enquiries: [enquiry] },
  });

  await pressButton("My enquiries, 1 sent · 0 answered");

  expect(await screen.findByText(enquiry.message)).toBeOnTheScreen();
});
