import { createVenue } from "@dev/mock-server/factories/catalogue";
import { createVisit } from "@dev/mock-server/factories/plan";
import { createFamilyCatalogue, createSuggestionInput } from "@test/familyCatalogue";
import { findRelaxation } from "./relaxation";

const { findWalk } = createSuggestionInput();

test("a short visit is extended by as little as gives a day", () => {
  const input = createSuggestionInput(undefined, { startMinute: 13 * 60, endMinute: 14.5 * 60 });

  expect(findRelaxation(input, findWalk)).toEqual({
    choice: "times",
    range: { startMinute: 12 * 60, endMinute: 15.5 * 60 },
  });
});

test("a plan that fills the day is named", () => {
  const existingItems = [createVisit(createVenue(), "09:00", "23:00")];

  const relaxation = findRelaxation({ ...createSuggestionInput(), existingItems }, findWalk);

  expect(relaxation.choice).toBe("existingItems");
});

test("the party size is named if single places are left", () => {
  const input = createSuggestionInput();
  for (const item of [...input.sessions, ...input.slots]) item.remainingCapacity = 1;

  expect(findRelaxation(input, findWalk).choice).toBe("partySize");
});

test("the ages are named if one child alone would get a day", () => {
  const catalogue = { ...createFamilyCatalogue(), tableSlots: [] };
  const input = createSuggestionInput(catalogue, { childAges: [2, 9] });

  expect(findRelaxation(input, findWalk).choice).toBe("childAges");
});

test("step-free is named if only stairs connect the venues", () => {
  const input = {
    ...createSuggestionInput(undefined, { stepFree: true }),
    findWalk: () => ({ status: "noRoute", stepFree: true }),
  };

  expect(findRelaxation(input, findWalk).choice).toBe("stepFree");
});

test("the date is named if everything is sold out", () => {
  const input = createSuggestionInput();
  for (const item of [...input.sessions, ...input.slots]) item.remainingCapacity = 0;

  expect(findRelaxation(input, findWalk).choice).toBe("date");
});
