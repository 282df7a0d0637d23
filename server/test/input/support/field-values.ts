import type { JsonSchema } from "./operations.js";

const UNKNOWN_ID = "7b0c1f52-3c1e-4c55-9d57-0f6d2a9b8e11";

/** Values that `schema` forbids, whether they arrive as JSON or as text. */
export function listInvalidValues(schema: JsonSchema, validValue: unknown): unknown[] {
  const { type, format, minimum, maximum, maxLength, maxItems } = schema;
  if (type === "integer" || type === "number") {
    return [
      "many",
      {},
      ...(type === "integer" ? [1.5] : []),
      ...(minimum === undefined ? [] : [minimum - 1]),
      ...(maximum === undefined ? [] : [maximum + 1, 1e308]),
    ];
  }
  if (type === "array") {
    return [
      "text",
      [null],
      ...(maxItems === undefined ? [] : [repeatFirstItem(validValue, maxItems + 1)]),
    ];
  }
  if (type !== "string") {
    return ["text", 7];
  }
  if (format === "date") {
    return ["2027-02-30", "0000-01-01", "9999-12-31", "12.06.2027", "2027-06-12\0", 20_270_612];
  }
  if (format === "date-time") {
    return ["2027-02-30T10:00:00Z", "0000-01-01T00:00:00Z", "2027-06-12T24:00:01Z", "\0", 0];
  }
  if (format === "uuid" || format === "email" || schema.enum) {
    return ["constructor", "a\0b", 7];
  }
  return [["a", "b"], ...(maxLength === undefined ? [] : ["a".repeat(maxLength + 1)])];
}

/** Values at the edge of `schema`, which a route may accept or refuse. `undefined` omits the field. */
export function listBoundaryValues(schema: JsonSchema, validValue: unknown): unknown[] {
  return [undefined, null, ...listTypedBoundaryValues(schema, validValue)];
}

function listTypedBoundaryValues(schema: JsonSchema, validValue: unknown): unknown[] {
  if (schema.enum) {
    return schema.enum.slice(0, 5);
  }
  switch (schema.format ?? schema.type) {
    case "integer":
    case "number":
      return [schema.minimum ?? -1e308, schema.maximum ?? 1e308, Number.MIN_VALUE];
    case "array":
      return [[], repeatFirstItem(validValue, schema.maxItems ?? 1000)];
    case "boolean":
      return [!validValue];
    case "date":
      return ["2000-01-01", "2028-02-29", "2199-12-31"];
    case "date-time":
      return ["2000-01-01T00:00:00Z", "2199-12-31T23:59:59.999999999Z", "2027-06-12T07:30Z"];
    case "uuid":
      return [UNKNOWN_ID];
    case "email":
      return [`${"a".repeat(242)}@example.com`, "İ@example.com"];
    case "string":
      return [
        " ",
        "a\0b, long enough",
        "unpaired \ud800",
        "'\"%_\\ $1 <b>\r\nİı 🌊",
        "9999999999.99",
        "00:00",
        "ğ".repeat(schema.maxLength ?? 2000),
      ];
    default:
      return [{}];
  }
}

function repeatFirstItem(validValue: unknown, count: number) {
  return Array.from({ length: count }, () => (Array.isArray(validValue) ? validValue[0] : 0));
}
