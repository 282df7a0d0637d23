import { createVenue } from "../../factories/venues";
import type { StaffSession } from "../../support/sessions";
import type { ConsoleDriver } from "./ConsoleDriver";
import { SECTION_PATHS } from "./pages";

export async function captureEmptySections(driver: ConsoleDriver): Promise<void> {
  for (const [name, path] of Object.entries(SECTION_PATHS)) {
    await driver.openPage(path);
    await driver.captureState(`${name}-empty`);
  }
  await driver.openPage("/bookings");
  await driver.pressButton(driver.text.bookings.create.title);
  await driver.captureState("phone-booking-empty");
}

export async function captureNewVenues(driver: ConsoleDriver, staff: StaffSession): Promise<void> {
  await createVenue(staff, "Meltem Palas", { type: "hotel", bookable: false });
  const restaurant = await createVenue(staff, "İskele Balık");

  await driver.openPage(`/venues/${restaurant.id}`);
  await driver.captureState("venue-next-step");
  await driver.openPage("/today");
  await driver.captureState("today-no-bookings", { fullPage: true });
  await driver.openPage("/bookings");
  await driver.pressButton(driver.text.bookings.create.title);
  await driver.captureState("phone-booking-turned-off");
  await driver.openPage("/rooms");
  await driver.captureState("rooms-no-types");
  await driver.openPage("/tables");
  await driver.captureState("tables-no-schedule");
  await driver.pressButton(driver.text.tables.setup.title);
  await driver.captureState("tables-setup");
}
