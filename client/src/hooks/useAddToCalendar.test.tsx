import { createBooking } from "@dev/mock-server/factories/bookings";
import { pressButton } from "@test/interactions";
import { renderWithProviders } from "@test/renderWithProviders";
import { screen } from "@testing-library/react-native";
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from "expo-calendar/legacy";
import { Platform } from "react-native";
import { Button } from "@/ui/components/Button";
import { useAddToCalendar } from "./useAddToCalendar";

const booking = createBooking({
  title: "İskele Balık",
  venueName: "İskele Balık",
  venueLocationName: "West Quay",
  code: "K7QM2XHD",
  note: "Nut allergy",
  startAt: "2027-06-12T16:30:00.000Z",
  endAt: "2027-06-12T18:30:00.000Z",
});

function AddToCalendarButton() {
  return <Button label="Add to calendar" onPress={useAddToCalendar(booking)} />;
}

function renderButton(systemVersion = "17.0") {
  jest.spyOn(Platform, "Version", "get").mockReturnValue(systemVersion);
  return renderWithProviders(<AddToCalendarButton />, { network: "offline" });
}

test("the editor opens with the booking's time, location and code, and without its note", async () => {
  await renderButton();

  await pressButton("Add to calendar");

  expect(createEventInCalendarAsync).toHaveBeenCalledWith({
    title: "İskele Balık",
    startDate: new Date(booking.startAt),
    endDate: new Date(booking.endAt),
    timeZone: "Europe/Istanbul",
    location: "İskele Balık, West Quay",
    notes: `Table at 19:30\nBooking code K7QM2XHD\nmeltem://bookings/${booking.id}`,
  });
});

test.each([
  ["saved", 1],
  ["canceled", 0],
  ["done", 0],
])("the editor's result %s shows %i confirmations", async (action, expectedCount) => {
  await renderButton();
  createEventInCalendarAsync.mockResolvedValueOnce({ action });

  await pressButton("Add to calendar");

  expect(screen.queryAllByText("Added to your calendar")).toHaveLength(expectedCount);
});

test("a current system is not asked for calendar access", async () => {
  await renderButton("17.0");

  await pressButton("Add to calendar");

  expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
});

if (Platform.OS === "ios") {
  test("refused calendar access on iOS 16 offers the system settings", async () => {
    await renderButton("16.7.2");
    requestCalendarPermissionsAsync.mockResolvedValueOnce({ granted: false });

    await pressButton("Add to calendar");

    expect(await screen.findByRole("button", { name: "Open settings" })).toBeOnTheScreen();
  });
}

test("a phone without a calendar app says so", async () => {
  await renderButton();
  createEventInCalendarAsync.mockRejectedValueOnce(new Error("No activity found"));

  await pressButton("Add to calendar");

  expect(await screen.findByText("We couldn’t open your calendar.")).toBeOnTheScreen();
});
