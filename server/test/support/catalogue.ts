import { getOnlyRow } from "../../src/database/database.js";
import { programmes } from "../../src/database/schema/events.js";
import type { TestServer } from "./test-server.js";

/** The body of a public catalogue route, requested without signing in. */
export async function fetchCatalogue(server: TestServer, path: string, acceptLanguage = "en") {
  const response = await server
    .createClient()
    .get(path)
    .set("Accept-Language", acceptLanguage)
    .expect(200);
  return response.body;
}

export async function createProgramme(
  server: TestServer,
  overrides: Partial<typeof programmes.$inferInsert> = {},
) {
  const rows = await server.database
    .insert(programmes)
    .values({
      title: { en: "Art Fair", tr: "Sanat Fuarı" },
      description: { en: "A week of art.", tr: "Sanatla dolu bir hafta." },
      startDate: "2027-06-07",
      endDate: "2027-06-13",
      ...overrides,
    })
    .returning();
  return getOnlyRow(rows);
}
