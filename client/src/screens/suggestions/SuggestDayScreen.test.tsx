import { createFamilyCatalogue } from "@test/familyCatalogue";
import { pressButton, selectRadio } from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { fireEventAsync, screen } from "@testing-library/react-native";
import { createInstant } from "@/domain/time";

function renderForm(options = {}) {
  return renderApp({
    path: "/plan/suggest?date=2027-06-12",
    state: createFamilyCatalogue(),
    ...options,
  });
}

test("a child without an age blocks the search", async () => {
  await renderForm();

  await pressButton("Add a child");

  expect(screen.getByText("Choose each child’s age to continue.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Show me some days" })).toBeDisabled();
});

test("a departure in the past blocks the search", async () => {
  await renderForm({ now: createInstant("2027-06-12", "19:00") });

  expect(await screen.findByRole("button", { name: "Show me some days" })).toBeDisabled();
});

test("the ages are remembered after a restart", async () => {
  const { restartApp } = await renderForm();
  await pressButton("Add a child");
  await pressButton(/child 1/i);
  await selectRadio("Age 4");
  await pressButton("Show me some days");

  await restartApp();

  expect(await screen.findByRole("button", { name: /Age 4/ })).toBeOnTheScreen();
});

test("step-free is named as the obstacle, and one tap allows steps", async () => {
  await renderForm();
  await fireEventAsync.press(await screen.findByRole("switch", { name: /^Step-free/ }));
  await pressButton("Show me some days");

  await pressButton("Allow steps");

  expect(await screen.findByRole("radio", { name: /^Out on the water/ })).toBeChecked();
});
