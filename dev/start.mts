import { PREVIEW_URL, runProcesses } from "./runProcesses.mjs";

console.log(`Phone            scan the QR code below with Expo Go
Browser preview  ${PREVIEW_URL}
Staff console    http://localhost:5173/admin/
The server prints the addresses of the API and the mail inbox when it is ready.
`);

await runProcesses([
  { name: "server", command: "npm run --silent dev --prefix server" },
  { name: "console", command: "npm run --silent dev --workspace @meltem/admin" },
]);
