import { expect, it } from "vitest";
import { z } from "zod";
import { i18n } from "@/core/i18n";
import { createMoneySchema } from "./MoneyField";
import { validateRequest } from "./validation";

const t = i18n.getFixedT("en");
const schema = z.object({ rate: createMoneySchema("en", t) });

it("names the ambiguity of an amount and how to resolve it", () => {
  expect(validateRequest(schema, { rate: "8.500" }, t)).toMatchObject({
    errors: { rate: "“8.500” could be thousands or decimals. Type 8500, or use two decimals." },
  });
});

it("reports an empty amount as missing", () => {
  expect(validateRequest(schema, { rate: "" }, t)).toMatchObject({
    errors: { rate: "Fill in this field." },
  });
});
