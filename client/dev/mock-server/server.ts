import { once } from "node:events";
import cors from "cors";
import express, { type Request } from "express";
import { createFaultRouter } from "./faults";
import { sendProblem } from "./problems";
import { createAccountRouter } from "./routes/account";
import { createAuthRouter } from "./routes/auth";
import { createAvailabilityRouter } from "./routes/availability";
import { createBookingsRouter } from "./routes/bookings";
import { createCatalogueRouter } from "./routes/catalogue";
import { createEnquiriesRouter } from "./routes/enquiries";
import { createMapRouter } from "./routes/map";
import { createNotificationsRouter } from "./routes/notifications";
import { createPlanRouter } from "./routes/plan";
import { createWaitlistRouter } from "./routes/waitlist";
import type { MockState } from "./state";

type RecordedRequest = Pick<Request, "method" | "path" | "query" | "headers" | "body">;

export interface MockServer {
  url: string;
  /** Mutable: the next request sees any change. */
  state: MockState;
  /** The requests received for a route such as "POST /bookings", oldest first. */
  getRequests(route: string): RecordedRequest[];
  close(): Promise<void>;
}

const ROUTER_FACTORIES = [
  createFaultRouter,
  createAuthRouter,
  createAccountRouter,
  createAvailabilityRouter,
  createBookingsRouter,
  createCatalogueRouter,
  createEnquiriesRouter,
  createMapRouter,
  createNotificationsRouter,
  createPlanRouter,
  createWaitlistRouter,
];

/** By default it listens on a free loopback port. */
export async function startMockServer(
  state: MockState,
  { host, port } = { host: "127.0.0.1", port: 0 },
): Promise<MockServer> {
  const requests: RecordedRequest[] = [];

  const app = express();
  app.use(cors(), express.json(), express.urlencoded());
  app.use(({ method, path, query, headers, body }, _response, next) => {
    requests.push({ method, path, query, headers, body });
    next();
  });
  app.use(ROUTER_FACTORIES.map(createRouter => createRouter(state)));
  app.use(sendProblem);

  const server = app.listen(port, host);
  await once(server, "listening");
  const address = server.address();
  if (!address || typeof address === "string") {
    throw new Error(`Expected a TCP address, received ${address}`);
  }

  async function close(): Promise<void> {
    server.close();
    server.closeAllConnections();
    await once(server, "close");
  }

  return {
    url: `http://${host}:${address.port}`,
    state,
    getRequests: route => requests.filter(({ method, path }) => `${method} ${path}` === route),
    close,
  };
}
