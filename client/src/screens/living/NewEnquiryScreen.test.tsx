import { createAccount } from "@dev/mock-server/factories/account";
import { createResidence } from "@dev/mock-server/factories/enquiries";
import { setNetwork } from "@test/device";
import { completeSignIn, pressButton } from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { fireEventAsync, screen } from "@testing-library/react-native";

const MESSAGE = "Could we see a villa on Saturday?";

async function pressEnquire({ signedIn }: { signedIn: boolean }) {
  const residence = createResidence();
  const state = { venues: [residence], accounts: [createAccount({ phone: "+905321112233" })] };
  const app = await renderApp({ path: `/residences/${residence.id}`, signedIn, state });
  await pressButton("Enquire");
  return app;
}

/** Opens the form and types `textsByLabel` over the profile's values. */
async function openForm(textsByLabel: Record<string, string> = {}) {
  const app = await pressEnquire({ signedIn: true });
  await screen.findByLabelText("Message");
  for (const [label, text] of Object.entries(textsByLabel)) {
    await fireEventAsync.changeText(screen.getByLabelText(label), text);
  }
  return app;
}

test("acceptance check 11: a 5-character message shows an error and sends nothing", async () => {
  const { server } = await openForm({ Message: "Hello" });

  await pressButton("Send enquiry");

  expect(await screen.findByRole("alert")).toHaveTextContent(
    "Write between 10 and 1000 characters",
  );
  expect(server.getRequests("POST /enquiries")).toEqual([]);
});

test("a guest signs in and gets the form prefilled from the profile", async () => {
  await pressEnquire({ signedIn: false });

  await completeSignIn();

  expect(await screen.findByLabelText("Full name")).toHaveDisplayValue("Deniz Aksoy");
  expect(screen.getByLabelText("Phone")).toHaveDisplayValue("+90 532 111 22 33");
  expect(screen.getByLabelText("Email")).toHaveDisplayValue("deniz@example.com");
});

test.each([
  ["a blank name", "Full name", "   ", /Enter your name/],
  ["an incomplete phone number", "Phone", "0532 000", /Enter a phone number/],
  ["an email address without a domain", "Email", "deniz@", /Enter an email address/],
  ["a short message padded with spaces", "Message", "Hello          ", /between 10 and 1000/],
  ["a message of 1001 characters", "Message", "a".repeat(1001), /between 10 and 1000/],
])("%s has its error beside its field", async (_name, label, text, expected) => {
  await openForm({ Message: MESSAGE, [label]: text });

  await pressButton("Send enquiry");

  expect(await screen.findByRole("alert")).toHaveTextContent(expected);
  expect(screen.getByLabelText(label)).toHaveProp(
    "accessibilityHint",
    expect.stringMatching(expected),
  );
});

test.each([
  ["0532 000 00 00", "+905320000000"],
  ["+44 (0)20 7946 0000", "+442079460000"],
])("the phone number %s is sent as %s", async (typedPhone, expected) => {
  const { server } = await openForm({ Phone: typedPhone, Message: MESSAGE });

  await pressButton("Send enquiry");

  await screen.findByText("Your enquiry has been sent");
  expect(server.getRequests("POST /enquiries")[0].body.phone).toBe(expected);
});

test("a sent enquiry is listed as awaiting a reply", async () => {
  await openForm({ Message: MESSAGE });

  await pressButton("Send enquiry");

  expect(await screen.findByText("Awaiting reply")).toBeOnTheScreen();
  expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
});

test("a retry repeats the idempotency key", async () => {
  const { server } = await openForm({ Message: MESSAGE });
  server.state.fault = { code: "internal_error", route: "POST /enquiries" };
  await pressButton("Send enquiry");
  await screen.findByRole("alert");

  server.state.fault = null;
  await pressButton("Try again");

  await screen.findByText("Awaiting reply");
  const keys = server
    .getRequests("POST /enquiries")
    .map(({ headers }) => headers["idempotency-key"]);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test("Keep editing stays on the form with the typed text", async () => {
  await openForm({ Message: MESSAGE });

  await pressButton("Back");
  await pressButton("Keep editing");

  expect(await screen.findByLabelText("Message")).toHaveDisplayValue(MESSAGE);
});

test("Discard returns to the residence", async () => {
  await openForm({ Message: MESSAGE });

  await pressButton("Back");
  await pressButton("Discard");

  expect(await screen.findByRole("button", { name: "Enquire" })).toBeOnTheScreen();
});

test("an untouched form closes without a question", async () => {
  await openForm();

  await pressButton("Back");

  expect(await screen.findByRole("button", { name: "Enquire" })).toBeOnTheScreen();
});

test("offline, sending is disabled with the reason", async () => {
  await openForm({ Message: MESSAGE });

  setNetwork("offline");

  expect(screen.getByRole("button", { name: "Send enquiry" })).toBeDisabled();
  expect(screen.getByRole("alert")).toHaveTextContent(/You’re offline/);
});
