import { describe, expect, it } from "vitest";
import { createProgramme, fetchCatalogue } from "../support/catalogue.js";
import { setUpTestServer } from "../support/test-server.js";

const server = setUpTestServer();

describe("GET /programmes", () => {
  it("returns a programme's dates, and its text in the requested language", async () => {
    const { id } = await createProgramme(server);

    expect(await fetchCatalogue(server, "/programmes", "tr")).toEqual([
      {
        id,
        title: "Sanat Fuarı",
        description: "Sanatla dolu bir hafta.",
        startDate: "2027-06-07",
        endDate: "2027-06-13",
        photos: [],
      },
    ]);
  });

  it("lists programmes by start date", async () => {
    await createProgramme(server, { startDate: "2027-06-10" });
    await createProgramme(server, { startDate: "2027-06-02" });

    expect(await fetchCatalogue(server, "/programmes")).toMatchObject([
      { startDate: "2027-06-02" },
      { startDate: "2027-06-10" },
    ]);
  });
});
