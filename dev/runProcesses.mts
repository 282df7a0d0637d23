import { existsSync } from "node:fs";
import { type ConcurrentlyCommandInput, concurrently } from "concurrently";

const PREVIEW_PORT = 8082;

export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

const APP_COMMANDS: ConcurrentlyCommandInput[] = [
  {
    name: "preview",
    command: `npm run --silent preview --workspace @meltem/client -- --port ${PREVIEW_PORT}`,
    env: { BROWSER: "none" },
  },
  // Expo prints its QR code only when it owns the terminal.
  { name: "phone", command: "npm run --silent dev --workspace @meltem/client", raw: true },
];

/** Runs `commands` beside the app's two bundlers. When one process exits, the others are stopped. */
export async function runProcesses(commands: ConcurrentlyCommandInput[]): Promise<void> {
  if (!existsSync("server/node_modules")) {
    console.error("The server's packages are not installed. Run: npm ci --prefix server");
    process.exit(1);
  }

  const { result } = concurrently([...commands, ...APP_COMMANDS], {
    killOthersOn: ["success", "failure"],
    successCondition: "first",
    prefixColors: ["auto"],
  });
  // The process that failed has already printed the cause.
  await result.catch(() => process.exit(1));
}
