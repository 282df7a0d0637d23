import { PREVIEW_URL, runProcesses } from "./runProcesses.mjs";

console.log(`Phone            scan the QR code below with Expo Go
Browser preview  ${PREVIEW_URL}
`);

await runProcesses([
  { name: "mock", command: "npm run --silent mock-server --workspace @meltem/client" },
]);
