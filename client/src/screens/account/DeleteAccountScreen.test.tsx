import { createBooking } from "@dev/mock-server/factories/bookings";
import { setNetwork, setNow } from "@test/device";
import { completeSignIn, pressButton } from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { createInstant } from "@/domain/time";

const IN_ONE_HOUR = createInstant("2027-06-10", "13:00").toISOString();

function renderDeletion(bookings = []) {
  return renderApp({ path: "/account/delete", signedIn: true, state: { bookings } });
}

function findDeleteButton(state: { disabled: boolean }) {
  return screen.findByRole("button", { name: "Delete account", ...state });
}

test("acceptance check 12: deletion signs out, and signing in again gives an empty profile", async () => {
  await renderApp({ path: "/account", signedIn: true });
  await screen.findByText("Deniz Aksoy");

  await pressButton("Delete my account");
  await pressButton("Delete account");
  await pressButton("Delete for good");

  expect(await screen.findByRole("heading", { name: "Welcome to Meltem" })).toBeOnTheScreen();
  await pressButton("Sign in");
  await completeSignIn();
  await pressButton("Profile, Add your name, deniz@example.com");
  expect(await screen.findByLabelText("Full name")).toHaveDisplayValue("");
});

test.each(["confirmed", "pending"])(
  "a %s future booking is listed and blocks deletion",
  async status => {
    await renderDeletion([createBooking({ title: "İskele Balık", status })]);

    expect(await findDeleteButton({ disabled: true })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /^İskele Balık/ })).toBeOnTheScreen();
  },
);

test("cancelling the listed bookings enables deletion", async () => {
  const { server } = await renderDeletion([createBooking(), createBooking()]);

  await pressButton("Cancel these 2 bookings");
  await pressButton("Yes, cancel");

  expect(await findDeleteButton({ disabled: false })).toBeOnTheScreen();
  expect(server.state.bookings.map(({ status }) => status)).toEqual(["cancelled", "cancelled"]);
});

test("after a partial failure, a retry cancels only the remaining booking", async () => {
  const [first, second] = [createBooking(), createBooking()];
  const { server } = await renderDeletion([first, second]);
  server.state.fault = { code: "internal_error", route: `PATCH /bookings/${second.id}` };
  await pressButton("Cancel these 2 bookings");
  await pressButton("Yes, cancel");
  await screen.findByText(/went wrong on our side/);
  server.state.fault = null;

  await pressButton("Try again");

  await findDeleteButton({ disabled: false });
  expect(server.getRequests(`PATCH /bookings/${first.id}`)).toHaveLength(1);
});

test("a booking past its deadline offers the venue's phone in place of cancellation", async () => {
  await renderDeletion([createBooking({ startAt: IN_ONE_HOUR, venuePhone: "+902520000001" })]);

  await pressButton(/^Call .*\+90\s252\s000\s00\s01/);

  expect(Linking.openURL).toHaveBeenCalledWith("tel:+902520000001");
  expect(screen.queryByRole("button", { name: "Cancel this booking" })).not.toBeOnTheScreen();
});

test("a booking stops blocking deletion when it starts", async () => {
  await renderDeletion([createBooking({ startAt: IN_ONE_HOUR })]);
  await findDeleteButton({ disabled: true });

  setNow(IN_ONE_HOUR);

  expect(await findDeleteButton({ disabled: false })).toBeOnTheScreen();
});

test("a booking made on another phone is listed after the server refuses", async () => {
  const { server } = await renderDeletion();
  await pressButton("Delete account");
  server.state.bookings.push(createBooking());

  await pressButton("Delete for good");
  await screen.findByRole("alert");
  await pressButton("Keep account");

  expect(await screen.findByText("You have 1 upcoming booking")).toBeOnTheScreen();
});

test("a failed deletion can be retried", async () => {
  const { server } = await renderDeletion();
  server.state.fault = { code: "internal_error", route: "DELETE /account" };
  await pressButton("Delete account");
  await pressButton("Delete for good");
  await screen.findByRole("alert");
  server.state.fault = null;

  await pressButton("Try again");

  expect(await screen.findByText("Your account has been deleted")).toBeOnTheScreen();
});

test("deletion is disabled offline", async () => {
  await renderDeletion();
  await findDeleteButton({ disabled: false });

  setNetwork("offline");

  expect(await findDeleteButton({ disabled: true })).toBeOnTheScreen();
});
