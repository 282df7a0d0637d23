import { createInstant } from "../demo/demo";
import { type ConsoleScenarios, SERVER_ERROR } from "./ConsoleDriver";
import { captureNetworkStates } from "./pages";

export const BOOKING_SCENARIOS: ConsoleScenarios = {
  async "table booking"(driver) {
    const { bookings, common, forms } = driver.text;
    await captureNetworkStates(driver, "booking", "/bookings?bookingId={dinner}");
    await driver.pressButton(bookings.modify.action);
    await driver.captureState("booking-modify-table");
    await driver.fillField(bookings.fields.optionalNote, "");
    await driver.pressButton(common.cancel);
    await driver.captureState("booking-discard");
    await driver.pressButton(forms.discard.confirm);
    await driver.pressButton(bookings.cancel.submit);
    await driver.captureState("booking-cancel");
    await driver.refuseWrites("/staff/**", SERVER_ERROR);
    await driver.pressButton(bookings.cancel.submit);
    await driver.captureState("booking-cancel-failed");
  },

  async "room requests"(driver) {
    const { bookings, common } = driver.text;
    await driver.openPage("/bookings?bookingId={pending-stay}");
    await driver.captureState("booking-pending");
    await driver.pressButton(bookings.modify.action);
    await driver.captureState("booking-modify-room");
    await driver.pressButton(common.cancel);
    await driver.pressButton(bookings.decline.action);
    await driver.pressButton(bookings.decline.submit);
    await driver.captureState("booking-decline-invalid");
    await driver.openPage("/bookings?bookingId={confirmed-stay}");
    await driver.captureState("booking-change-request");
    await driver.pressButton(bookings.decline.action);
    await driver.captureState("booking-decline-change");
  },

  async "session booking"(driver) {
    await driver.openPage("/bookings?bookingId={workshop}");
    await driver.pressButton(driver.text.bookings.modify.action);
    await driver.captureState("booking-modify-session");
  },

  async "completed phone booking"(driver) {
    const { bookings, common } = driver.text;
    await driver.overrideFields("/staff/bookings/*", {
      source: "phone",
      guestEmail: null,
      status: "completed",
      startAt: createInstant("09:00"),
    });
    await driver.openPage("/bookings?bookingId={lunch}");
    await driver.captureState("booking-completed");
    await driver.pressButton(bookings.markNoShow.action);
    await driver.captureState("booking-no-show");
    await driver.pressButton(common.cancel);
    await driver.pressButton(bookings.eraseGuest.action);
    await driver.captureState("booking-erase-guest");
  },

  async "phone booking"(driver) {
    const { create, kinds } = driver.text.bookings;
    await driver.openPage("/bookings?search=Nobody");
    await driver.captureState("bookings-no-matches");
    await driver.pressButton(create.title);
    await driver.captureState("phone-booking");
    await driver.selectOption(create.offers.room, "Meltem Palas");
    await driver.captureState("phone-booking-room");
    await driver.clickControl("radio", kinds.table);
    await driver.selectOption(create.offers.table, "İskele Balık");
    await driver.pressButton(create.submit);
    await driver.captureState("phone-booking-invalid");
  },

  async enquiry(driver) {
    const { statuses } = driver.text.enquiries;
    await driver.openPage("/enquiries");
    for (const [status, label] of Object.entries(statuses)) {
      await driver.page.getByRole("listitem").getByText(label, { exact: true }).first().click();
      await driver.captureState(`enquiry-${status}`);
    }
  },
};
