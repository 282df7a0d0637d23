import type { StaffRole } from "../../../src/database/schema/staff.js";
import { venues } from "../../../src/database/schema/venues.js";
import { createStaff, createVisitor } from "../../support/principals.js";
import type { TestInbox } from "../../support/test-inbox.js";
import type { TestServer } from "../../support/test-server.js";
import { ACCOUNT_REQUESTS } from "../requests/account.js";
import { AVAILABILITY_REQUESTS } from "../requests/availability.js";
import { BOOKING_REQUESTS } from "../requests/bookings.js";
import { CONTENT_REQUESTS } from "../requests/content.js";
import { SIGN_IN_REQUESTS } from "../requests/sign-in.js";
import { type ApiRequest, createBearerHeaders } from "./api-request.js";
import type { Operation } from "./operations.js";

const REQUEST_FACTORIES = {
  ...ACCOUNT_REQUESTS,
  ...AVAILABILITY_REQUESTS,
  ...BOOKING_REQUESTS,
  ...CONTENT_REQUESTS,
  ...SIGN_IN_REQUESTS,
};

/** A request that the route accepts, on new rows, with the credentials that it needs. */
export async function createValidRequest(
  server: TestServer,
  inbox: TestInbox,
  operation: Operation,
): Promise<ApiRequest> {
  const createRequest = REQUEST_FACTORIES[operation.id];
  if (!createRequest) {
    throw new Error(`Operation ${operation.id} needs a request factory in test/input/requests`);
  }
  const request = await createRequest(server, inbox);
  return { ...request, headers: request.headers ?? (await createCredentials(server, operation)) };
}

/** Signs in a member who is assigned to every venue that exists so far. */
export async function createStaffHeaders(server: TestServer, role: StaffRole) {
  const rows = role === "administrator" ? [] : await server.database.select().from(venues);
  const { cookie } = await createStaff(
    server,
    role,
    rows.map(venue => venue.id),
  );
  return { cookie };
}

async function createCredentials(server: TestServer, operation: Operation) {
  if (operation.isPublic) {
    return undefined;
  }
  return operation.minimumRole
    ? createStaffHeaders(server, "administrator")
    : createBearerHeaders(await createVisitor(server));
}
