import { createBooking } from "@dev/mock-server/factories/bookings";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { pressButton } from "@test/interactions";
import { renderWithProviders } from "@test/renderWithProviders";
import { waitFor } from "@testing-library/react-native";
import { useSetAtom } from "jotai";
import { sessionAtom } from "@/state/session";
import { Button } from "@/ui/components/Button";
import { useBookingMutation } from "./bookings";

function BookingControls({ response, onSettled }) {
  const setSession = useSetAtom(sessionAtom);
  const { mutateAsync } = useBookingMutation({
    sendRequest: () => response,
    getBookings: booking => [booking],
  });

  function sendRequest() {
    mutateAsync().then(onSettled);
  }

  return (
    <>
      <Button label="Book" onPress={sendRequest} />
      <Button label="Sign out" onPress={() => setSession(null)} />
    </>
  );
}

async function startRequest() {
  let resolveResponse: (booking: unknown) => void;
  const response = new Promise(resolve => {
    resolveResponse = resolve;
  });
  const onSettled = jest.fn();
  await renderWithProviders(<BookingControls response={response} onSettled={onSettled} />, {
    signedIn: true,
  });
  await pressButton("Book");

  return async function sendResponse(booking) {
    resolveResponse(booking);
    await waitFor(() => expect(onSettled).toHaveBeenCalled());
  };
}

async function readStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

test("a booking is stored on the phone as soon as its response arrives", async () => {
  const sendResponse = await startRequest();

  await sendResponse(createBooking({ code: "K7MQ2XPD" }));

  expect(await readStorage()).toContain("K7MQ2XPD");
});

test("a response that arrives after sign-out is not stored", async () => {
  const sendResponse = await startRequest();
  await pressButton("Sign out");

  await sendResponse(createBooking({ code: "K7MQ2XPD" }));

  expect(await readStorage()).not.toContain("K7MQ2XPD");
});
