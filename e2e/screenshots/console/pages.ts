import type { ConsoleDriver } from "./ConsoleDriver";

export const SECTION_PATHS = {
  today: "/today",
  bookings: "/bookings",
  "service-list": "/bookings/service-list",
  enquiries: "/enquiries",
  rooms: "/rooms",
  tables: "/tables",
  sessions: "/sessions",
  venues: "/venues",
  events: "/events",
  programmes: "/programmes",
  articles: "/articles",
  amenities: "/amenities",
  destination: "/destination",
  "site-map": "/site-map",
  team: "/team",
  "audit-log": "/audit-log",
};

export const SUBPAGE_PATHS = {
  "room-types": "/rooms/{Meltem Palas}/types",
  venue: "/venues/{Meltem Palas}",
};

function isPageDataUrl({ pathname }: URL): boolean {
  return pathname.startsWith("/staff/") && pathname !== "/staff/me";
}

/** One page load shows all three states, because the failed one has a retry button. */
export async function captureNetworkStates(
  driver: ConsoleDriver,
  name: string,
  path: string,
): Promise<void> {
  await driver.blockRequests(isPageDataUrl);
  await driver.openPage(path);
  await driver.captureState(`${name}-loading`);
  await driver.failBlockedRequests();
  await driver.captureState(`${name}-failed`);
  await driver.pressButton(driver.text.common.retry);
  await driver.page.mouse.move(0, 0);
  await driver.captureState(name);
}
