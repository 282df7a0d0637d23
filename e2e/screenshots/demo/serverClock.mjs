// Preloaded into the server. Its clock then starts at the `now` parameter of this module's URL.
import { mock } from "node:test";

const TICK_MS = 100;

const now = Number(new URL(import.meta.url).searchParams.get("now"));
mock.timers.enable({ apis: ["Date"], now });
setInterval(() => mock.timers.tick(TICK_MS), TICK_MS).unref();
