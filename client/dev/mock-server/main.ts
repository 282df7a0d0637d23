import { DEMO_MAP_PATH, readMapGraph } from "../readMapGraph";
import { createSeededState } from "./seed";
import { startMockServer } from "./server";

const DEFAULT_PORT = 3000;

const port = Number(process.env.PORT ?? DEFAULT_PORT);

// It listens on every interface, so that a phone on the same network can reach it.
startMockServer(createSeededState(new Date(), readMapGraph(DEMO_MAP_PATH)), {
  host: "0.0.0.0",
  port,
}).then(() => {
  const faultUrl = `http://localhost:${port}/mock/fault`;
  console.log(`In-memory API: http://localhost:${port}. Any email address signs in without a code.
Force a 409 (capacity_unavailable), a 500 (internal_error) or a timeout:
  curl -X PUT ${faultUrl} --json '{"code": "timeout", "route": "POST /bookings"}'
  curl -X DELETE ${faultUrl}`);
});
