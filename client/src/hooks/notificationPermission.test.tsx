import { openLink } from "@test/device";
import { findQrCode, pressButton, selectRadio } from "@test/interactions";
import { listScheduledTitles } from "@test/notifications";
import { renderTableBooking } from "@test/renderTableBooking";
import { waitFor } from "@testing-library/react-native";
import { requestPermissionsAsync } from "expo-notifications";

async function bookTable() {
  await selectRadio("19:30");
  await pressButton("Confirm");
  await findQrCode();
}

test("before the first booking, nothing is requested or registered", async () => {
  const { server } = await renderTableBooking({});

  await selectRadio("19:30");

  expect(requestPermissionsAsync).not.toHaveBeenCalled();
  expect(server.getRequests("PUT /notifications/device")).toEqual([]);
});

test("allowing notifications after the first booking registers the phone", async () => {
  const { server } = await renderTableBooking({});

  await bookTable();

  await waitFor(() => expect(server.getRequests("PUT /notifications/device")).toHaveLength(1));
});

test("allowing notifications after the first booking schedules its reminders", async () => {
  await renderTableBooking({});

  await bookTable();

  await waitFor(() => expect(listScheduledTitles()).toHaveLength(2));
});

test("a refused prompt is not repeated after the second booking", async () => {
  const { server } = await renderTableBooking({
    notifications: { promptResponse: "undetermined" },
  });
  await bookTable();
  openLink(`/venues/${server.state.venues[0].id}/table?date=2027-06-12`);

  await bookTable();

  expect(server.state.bookings).toHaveLength(2);
  expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
});
