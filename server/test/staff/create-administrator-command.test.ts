import { expect, it } from "vitest";
import { staffMembers } from "../../src/database/schema/staff.js";
import { runCreateAdministratorCommand } from "../../src/staff/run-create-administrator-command.js";
import { createStaff } from "../support/principals.js";
import { setUpTestServer } from "../support/test-server.js";

const server = setUpTestServer();

function runCommand(args: string[]) {
  return runCreateAdministratorCommand(args, {
    DATABASE_URL: server.database.$client.options.connectionString,
  });
}

it("creates an administrator from an address and an unquoted name", async () => {
  await runCommand(["Ece@Meltem.example", "Ece", "Demir"]);

  expect(await server.database.select().from(staffMembers)).toMatchObject([
    { email: "ece@meltem.example", name: "Ece Demir", role: "administrator" },
  ]);
});

it("promotes the member who already has the address", async () => {
  const { email, name, client } = await createStaff(server, "door");

  await runCommand([email, name]);

  await client.get("/staff/members").expect(200);
});

it.each([[[]], [["ece@meltem.example"]], [["Ece Demir", "ece@meltem.example"]]])(
  "shows the usage for the arguments %j",
  async args => {
    await expect(runCommand(args)).rejects.toThrow("Usage: npm run staff:create-administrator");
  },
);
