import { runEntryPoint } from "../config/run-entry-point.js";
import { runImportCommand } from "../site-map/import/run-import-command.js";

await runEntryPoint(async () => {
  console.log(await runImportCommand(process.argv.slice(2), process.env));
});
