import { createEnquiry, createResidence } from "@dev/mock-server/factories/enquiries";
import { pressButton } from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { screen } from "@testing-library/react-native";

test("an answered enquiry shows the answer and its date in Istanbul", async () => {
  const answer = "Saturday at 11:00 suits us.";
  const enquiry = createEnquiry({
    status: "answered",
    answer,
    answeredAt: "2027-06-08T22:00:00.000Z",
  });

  await renderApp({ path: "/enquiries", signedIn: true, state: { enquiries: [enquiry] } });

  expect(await screen.findByText(answer)).toBeOnTheScreen();
  expect(screen.getByText("Sales office · 9 June 2027")).toBeOnTheScreen();
});

test("the empty list leads to the residences", async () => {
  await renderApp({ path: "/enquiries", signedIn: true, state: { venues: [createResidence()] } });

  await pressButton("See the residences");

  expect(await screen.findByText("Zeytin Villas")).toBeOnTheScreen();
});

test("a guest is asked to sign in", async () => {
  await renderApp({ path: "/enquiries" });

  expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
});
