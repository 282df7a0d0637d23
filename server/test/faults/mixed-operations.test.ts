import { expect, it } from "vitest";
import { getOnlyRow } from "../../src/database/database.js";
import { createStaff } from "../support/principals.js";
import { expectConsistentBookings } from "./support/checks.js";
import { setUpCluster } from "./support/cluster.js";
import { createVisitors } from "./support/fixtures.js";
import { mapConcurrently } from "./support/load-client.js";
import { createTargets, INITIAL_CAPACITY } from "./support/mixed-inventory.js";
import { generateScenarios, MixedWorkload } from "./support/mixed-workload.js";

const SCENARIO_COUNT = 160;
const CONCURRENCY = 32;
const DEADLOCK_SQLSTATE = "40P01";

const EXPECTED_OPERATIONS = [
  ...["change", "swap", "cancel", "staff cancel", "edit capacity"].flatMap(operation =>
    ["room", "table", "event", "package", "boat"].map(kind => `${operation} ${kind}`),
  ),
  "staff confirm room",
  "staff change-request/accept room",
  "staff change-request/decline room",
];

const cluster = setUpCluster();

it("has no deadlock and no 500 while bookings of every kind change and staff edit capacity", async () => {
  const targets = await createTargets(cluster);
  const { cookie } = await createStaff(cluster, "administrator");
  const workload = new MixedWorkload(cluster, targets, { cookie });

  await mapConcurrently(
    generateScenarios(targets, SCENARIO_COUNT),
    CONCURRENCY,
    async (scenario, index) => {
      const visitor = getOnlyRow(await createVisitors(cluster, 1));
      // Rises and falls, so that some edits go below the booked count.
      const capacity = INITIAL_CAPACITY + (index % 9) - 2;
      await Promise.all([
        workload.runScenario(visitor, scenario),
        workload.editCapacity(scenario.target, capacity),
      ]);
    },
  );

  // A deadlock is answered with 503 and then retried, so only the log shows it.
  const logLines = (await cluster.stopServers("SIGTERM")).split("\n");
  expect(logLines.filter(line => line.includes(DEADLOCK_SQLSTATE))).toEqual([]);
  expect(cluster.loadClient.statuses).not.toContain(500);
  expect(cluster.loadClient.statuses).toContain(409);
  expect(workload.acceptedOperations).toEqual(new Set(EXPECTED_OPERATIONS));
  await expectConsistentBookings(cluster);
});
