import { z } from "zod";
import { personNameSchema } from "../account/account.schemas.js";
import { emailSchema } from "../common/field.schemas.js";
import { ConfigurationError, parseDatabaseUrl } from "../config/app-config.js";
import { runWithDatabase } from "../database/run-with-database.js";
import { CONSOLE_PATH } from "./console.module.js";
import { StaffRepository } from "./staff.repository.js";

const USAGE = "Usage: npm run staff:create-administrator -- EMAIL NAME";

const argumentsSchema = z.object({ email: emailSchema, name: personNameSchema });

/** Creates an administrator, or promotes the member who has the address. Returns the output. */
export async function runCreateAdministratorCommand(
  args: string[],
  environment: NodeJS.ProcessEnv,
): Promise<string> {
  const { email, name } = parseArguments(args);
  await runWithDatabase(parseDatabaseUrl(environment), async database => {
    const staffRepository = new StaffRepository(database);
    const role = "administrator";
    const member = await staffRepository.findMemberByEmail(email);
    if (member) {
      await staffRepository.updateMember(database, member.id, { name, role });
    } else {
      await staffRepository.insertMember(database, { email, name, role, locale: "en" });
    }
  });
  return `${name} is an administrator, and can sign in at ${CONSOLE_PATH} as ${email}.`;
}

function parseArguments([email, ...nameWords]: string[]): z.infer<typeof argumentsSchema> {
  const result = argumentsSchema.safeParse({ email, name: nameWords.join(" ") });
  if (!result.success) {
    throw new ConfigurationError(`${USAGE}\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
