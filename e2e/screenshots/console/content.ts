import { fileURLToPath } from "node:url";
import { createInstant } from "../demo/demo";
import type { ConsoleScenarios } from "./ConsoleDriver";

const MAP_FILE = fileURLToPath(
  new URL("../../../server/dev/site-map/meltem-marina.geojson", import.meta.url),
);

const EDITOR_PATHS = {
  "room-type": "/rooms/{Meltem Palas}/types/{Waterfront Room}",
  venue: "/venues/{İskele Balık}",
  event: "/events/{Golden Hour Sail}",
  programme: "/programmes/{Meltem Regatta}",
  article: "/articles/{Up to the Windmills}",
};

function createFile(name: string): { name: string; mimeType: string; buffer: Buffer } {
  return { name, mimeType: "application/octet-stream", buffer: Buffer.from("{}") };
}

export const CONTENT_SCENARIOS: ConsoleScenarios = {
  async editors(driver) {
    for (const [name, path] of Object.entries(EDITOR_PATHS)) {
      await driver.openPage(path);
      await driver.captureState(`${name}-editor`, { fullPage: true });
    }
  },

  async "venue dialogs"(driver) {
    const { common, content, venues } = driver.text;
    await driver.openPage("/venues/{İskele Balık}");
    await driver.pressButton(content.delete.action);
    await driver.captureState("venue-delete");
    await driver.refuseWrites("/staff/venues/*", { status: 422, code: "has_bookings" });
    await driver.pressButton(content.delete.action);
    await driver.captureState("venue-delete-refused");
    await driver.pressButton(content.archive.action);
    await driver.captureState("venue-archive");
    await driver.pressButton(common.cancel);
    await driver.pressButton(venues.hours.copy.open);
    await driver.captureState("venue-copy-hours");
  },

  async "stale save"(driver) {
    const { common } = driver.text;
    await driver.openPage("/venues/{Cape Villas}");
    await driver.refuseWrites("/staff/venues/*", { status: 412, code: "stale_version" });
    await driver.fillField(common.email, "villas@meltem.example");
    await driver.pressButton(common.save);
    await driver.captureState("venue-stale");
  },

  async "photo upload"(driver) {
    await driver.openPage("/programmes/{Meltem Regatta}");
    await driver.blockRequests(({ pathname }) => pathname === "/staff/photos");
    await driver.page
      .locator("input[type=file]")
      .setInputFiles([createFile("IMG_0041.jpg"), createFile("IMG_0042.HEIC")]);
    await driver.captureState("programme-uploading", { fullPage: true });
  },

  async "invalid form"(driver) {
    await driver.openPage("/amenities/new");
    await driver.pressButton(driver.text.common.save);
    await driver.captureState("amenity-invalid", { fullPage: true });
  },

  async "destination tabs"(driver) {
    const { tabs, origins } = driver.text.destination;
    await driver.openPage("/destination");
    await driver.clickControl("tab", tabs.arrival);
    await driver.captureState("destination-arrival");
    await driver.clickControl("tab", tabs.origins);
    await driver.captureState("destination-origins");
    await driver.pressButton(origins.add);
    await driver.captureState("destination-add-origin");
  },

  async "map closures"(driver) {
    const { common, siteMap } = driver.text;
    await driver.stubResponse("/staff/map/closures", [
      {
        id: "closure",
        edgeIds: [],
        edgeNames: [],
        edgeKinds: ["lift"],
        startsAt: createInstant("09:00"),
        endsAt: null,
        reason: { en: "Annual inspection", tr: "Yıllık bakım" },
      },
    ]);
    await driver.openPage("/site-map");
    await driver.selectOption(siteMap.selection.search, /^(Old Pier|Eski İskele)$/);
    await driver.pressButton(driver.text.location.zoomIn);
    await driver.captureState("site-map-selection");
    await driver.pressButton(siteMap.selection.review);
    await driver.captureState("site-map-close");
    await driver.pressButton(common.cancel);
    await driver.pressButton(siteMap.end.closed.action);
    await driver.captureState("site-map-reopen");
  },

  async "map import"(driver) {
    const fileInput = driver.page.locator("input[type=file]");
    await driver.openPage("/site-map");
    await fileInput.setInputFiles(MAP_FILE);
    await driver.captureState("site-map-import");
    await driver.pressButton(driver.text.common.cancel);
    await fileInput.setInputFiles(createFile("export.json"));
    await driver.captureState("site-map-import-refused");
  },
};
