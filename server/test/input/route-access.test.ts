import { describe, expect, it } from "vitest";
import { createVenue } from "../support/factories.js";
import { createStaff, createVisitor } from "../support/principals.js";
import { setUpTestInbox } from "../support/test-inbox.js";
import { setUpTestServer } from "../support/test-server.js";
import { createBearerHeaders, sendRequest } from "./support/api-request.js";
import { createSnapshotReader } from "./support/database-snapshot.js";
import { type Operation, OPERATIONS } from "./support/operations.js";
import { createStaffHeaders, createValidRequest } from "./support/valid-requests.js";

// A staff route that is in none of these lists must refuse door staff and other venues' managers.
const SIGN_IN_OPERATIONS = ["requestStaffSignInCode", "verifyStaffSignInCode"];
const OWN_ACCOUNT_OPERATIONS = ["getCurrentMember", "updateCurrentMember", "signOutStaff"];
const DOOR_OPERATIONS = [...OWN_ACCOUNT_OPERATIONS, "checkInBooking", "undoCheckIn"];
const SCOPED_LIST_OPERATIONS = [
  "exportBookings",
  "getDashboard",
  "listExpiringAllotments",
  "listStaffBookings",
  "listStaffEnquiries",
  "listStaffEvents",
  "listStaffVenues",
];
const ANY_MANAGER_OPERATIONS = [
  ...OWN_ACCOUNT_OPERATIONS,
  ...SCOPED_LIST_OPERATIONS,
  "uploadPhoto",
];

const staffOperations = OPERATIONS.filter(
  ({ id, path }) => path.startsWith("/staff") && !SIGN_IN_OPERATIONS.includes(id),
);
const visitorOperations = OPERATIONS.filter(
  ({ isPublic, path }) => !isPublic && !path.startsWith("/staff"),
);

const inbox = setUpTestInbox();
const server = setUpTestServer(() => ({ smtpUrl: inbox.url }));

async function createOtherVenueHeaders(role: "manager" | "door") {
  const otherVenue = await createVenue(server);
  return { cookie: (await createStaff(server, role, [otherVenue.id])).cookie };
}

async function listRefusedCallers({ id, minimumRole }: Operation) {
  const callers: [name: string, headers: Record<string, string>, expectedStatus: number][] = [
    ["a guest", {}, 401],
    ["a visitor", createBearerHeaders(await createVisitor(server)), 401],
  ];
  if (!DOOR_OPERATIONS.includes(id)) {
    callers.push(["the venue's door staff", await createStaffHeaders(server, "door"), 403]);
  }
  if (minimumRole === "administrator") {
    callers.push(["the venue's manager", await createStaffHeaders(server, "manager"), 403]);
  }
  if (!OWN_ACCOUNT_OPERATIONS.includes(id)) {
    callers.push(["another venue's door staff", await createOtherVenueHeaders("door"), 403]);
  }
  if (!ANY_MANAGER_OPERATIONS.includes(id)) {
    callers.push(["another venue's manager", await createOtherVenueHeaders("manager"), 403]);
  }
  return callers;
}

describe("a staff route accepts a valid request only from its role at its venue", () => {
  it.each(staffOperations)("$id", async operation => {
    const request = await createValidRequest(server, inbox, operation);
    const permittedHeaders = await createStaffHeaders(
      server,
      operation.minimumRole ?? "administrator",
    );
    const refusedCallers = await listRefusedCallers(operation);
    const readSnapshot = await createSnapshotReader(server);
    const snapshot = await readSnapshot();

    for (const [name, headers, expectedStatus] of refusedCallers) {
      const response = await sendRequest(server, operation, { ...request, headers });
      expect.soft(response.status, name).toBe(expectedStatus);
    }

    expect(await readSnapshot()).toEqual(snapshot);
    const response = await sendRequest(server, operation, {
      ...request,
      headers: permittedHeaders,
    });
    expect(response.ok, response.text).toBe(true);
  });
});

describe("a list shows a venue's rows to its manager and not to another venue's", () => {
  it.each(staffOperations.filter(({ id }) => SCOPED_LIST_OPERATIONS.includes(id)))(
    "$id",
    async operation => {
      const headers = await createOtherVenueHeaders("manager");
      const initialResponse = await sendRequest(server, operation, { headers }).expect(200);
      const { query } = await createValidRequest(server, inbox, operation);

      const ownResponse = await sendRequest(server, operation, {
        headers: await createStaffHeaders(server, "manager"),
      }).expect(200);
      const otherResponse = await sendRequest(server, operation, { headers });
      const filteredResponse = await sendRequest(server, operation, { headers, query });

      expect(ownResponse.text).not.toBe(initialResponse.text);
      expect(otherResponse.text).toBe(initialResponse.text);
      // Filtering by the venue's id is either refused or adds nothing.
      expect(filteredResponse.body.code ?? filteredResponse.text).toBeOneOf([
        "forbidden",
        initialResponse.text,
      ]);
    },
  );
});

describe("a visitor route refuses a guest and a staff cookie", () => {
  it.each(visitorOperations)("$id", async operation => {
    const request = await createValidRequest(server, inbox, operation);

    for (const headers of [{}, await createStaffHeaders(server, "administrator")]) {
      expect((await sendRequest(server, operation, { ...request, headers })).status).toBe(401);
    }
  });
});

describe("a visitor can neither read nor change another visitor's row", () => {
  it.each(visitorOperations.filter(({ path }) => path.includes("{id}")))("$id", async operation => {
    const request = await createValidRequest(server, inbox, operation);
    const headers = createBearerHeaders(await createVisitor(server));
    const readSnapshot = await createSnapshotReader(server);
    const snapshot = await readSnapshot();

    const response = await sendRequest(server, operation, { ...request, headers });

    // Deleting a waitlist entry is idempotent, so an unknown id succeeds.
    expect(response.status).toBe(operation.id === "deleteWaitlistEntry" ? 204 : 404);
    expect(await readSnapshot()).toEqual(snapshot);
  });
});
