import { runEntryPoint } from "../config/run-entry-point.js";
import { runCreateAdministratorCommand } from "../staff/run-create-administrator-command.js";

await runEntryPoint(async () => {
  console.log(await runCreateAdministratorCommand(process.argv.slice(2), process.env));
});
