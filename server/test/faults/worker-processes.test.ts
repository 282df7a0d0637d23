import pidtree from "pidtree";
import { expect, it } from "vitest";
import { setUpCluster } from "./support/cluster.js";

const cluster = setUpCluster();

it("exits with code 1 when one of its workers is killed", async () => {
  const [server] = cluster.servers;
  const [workerPid] = await pidtree(Number(server.pid));

  process.kill(Number(workerPid), "SIGKILL");

  await expect.poll(server.getExitCode).toBe(1);
});

it("exits with code 0 on SIGTERM", async () => {
  const [server] = cluster.servers;

  await server.stop("SIGTERM");

  expect(server.getExitCode()).toBe(0);
});
