import type { ConsoleScenarios } from "./ConsoleDriver";

export const AVAILABILITY_SCENARIOS: ConsoleScenarios = {
  async allotments(driver) {
    const { rooms, today } = driver.text;
    await driver.stubResponse("/staff/room-inventory/expiring", [
      {
        venueId: "{Meltem Palas}",
        roomTypeId: "{Waterfront Room}",
        name: { en: "Waterfront Room", tr: "Deniz Odası" },
        lastDate: "2028-06-30",
      },
    ]);
    await driver.openPage("/today");
    await driver.captureState("today-expiring", { fullPage: true });
    await driver.clickControl("link", today.allotments.action);
    await driver.captureState("rooms-expiring");
    await driver.pressButton(rooms.expiring.action);
    await driver.captureState("rooms-extend");
    await driver.fillField(rooms.edit.rate, "0");
    await driver.pressButton(rooms.edit.submit_other);
    await driver.captureState("rooms-extend-invalid");
  },

  async "table schedule"(driver) {
    const { common, content, tables } = driver.text;
    await driver.overrideFields("/staff/table-schedules/*", {
      exceptions: [{ date: "2027-06-19", meal: "dinner", hours: null }],
      outsideBookingCount: 2,
      firstOutsideBookingDate: "2027-06-19",
    });
    await driver.openPage("/tables?venueId={İskele Balık}");
    await driver.captureState("tables-special-date", { fullPage: true });
    const buttonLabels = {
      meal: content.edit,
      date: tables.exceptions.add,
      "remove-date": content.list.remove,
    };
    for (const [name, label] of Object.entries(buttonLabels)) {
      await driver.pressButton(label);
      await driver.captureState(`tables-${name}`);
      await driver.pressButton(common.cancel);
    }
  },

  async "session dialogs"(driver) {
    const { common, content, sessions } = driver.text;
    await driver.openPage("/sessions?eventId={Paint a Clay Fish}&date=2027-06-13");
    await driver.pressButton(content.edit);
    await driver.captureState("sessions-edit");
    await driver.pressButton(common.cancel);
    await driver.page.getByRole("row").last().getByRole("button").last().click();
    await driver.clickControl("menuitem", content.delete.action);
    await driver.captureState("sessions-delete");
    await driver.pressButton(sessions.keep);
    await driver.pressButton(sessions.moreActions);
    await driver.captureState("sessions-menu");
    await driver.clickControl("menuitem", content.delete.action);
    await driver.captureState("sessions-delete-refused");
    await driver.pressButton(sessions.delete.reviewCancellation);
    await driver.captureState("sessions-cancel");
    await driver.pressButton(sessions.keep);
    await driver.pressButton(sessions.create.action);
    await driver.page.getByText(sessions.create.repeating).click();
    await driver.captureState("sessions-add");
  },
};
