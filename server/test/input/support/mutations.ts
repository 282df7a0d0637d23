import { inspect } from "node:util";
import fc from "fast-check";
import { type ApiRequest, MULTIPART_TYPE } from "./api-request.js";
import { listBoundaryValues, listInvalidValues } from "./field-values.js";
import { type JsonSchema, type Operation, resolveSchema } from "./operations.js";

const SEED = 8;
const CORRUPT_FILE_COUNT = 20;

export interface Mutation {
  description: string;
  /** If false, the route may accept the request. */
  isInvalid: boolean;
  mutateRequest: (request: ApiRequest) => ApiRequest;
}

interface Field {
  keys: string[];
  schema: JsonSchema;
  validValue: unknown;
}

/** A seeded sample of the changes to one field, or to the uploaded file. */
export function sampleFieldMutations(operation: Operation, request: ApiRequest, maxCount: number) {
  const mutations = request.file
    ? listFileMutations(request.file)
    : listFieldMutations(operation, request);
  const count = Math.min(maxCount, mutations.length);
  const subsets = fc.shuffledSubarray(mutations, { minLength: count, maxLength: count });
  return fc.sample(subsets, { seed: SEED, numRuns: 1 }).flat();
}

/** Bodies that are wrong as a whole. */
export function listBodyMutations({ contentType }: Operation): Mutation[] {
  if (contentType === undefined) {
    return [];
  }
  const type = contentType === MULTIPART_TYPE ? `${contentType}; boundary=part` : contentType;
  const bodies = [
    ["an oversized body", type, JSON.stringify({ note: "a".repeat(256 * 1024) })],
    ["an empty body", type, ""],
    ["truncated JSON", type, '{"note":'],
    [
      "a truncated part",
      type,
      '--part\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\na',
    ],
    ["a null body", "application/json", "null"],
    ["deeply nested arrays", "application/json", "[".repeat(20_000) + "]".repeat(20_000)],
    ["an unsupported content type", "application/xml", "<booking/>"],
  ] as const;
  return bodies.map(([description, bodyType, body]) => ({
    description,
    isInvalid: true,
    mutateRequest: ({ path, headers }) => ({
      path,
      body,
      headers: { ...headers, "content-type": bodyType },
    }),
  }));
}

function listFieldMutations(operation: Operation, request: ApiRequest) {
  const fields = (["path", "query", "body"] as const).flatMap(location =>
    listNestedFields({
      keys: [location],
      schema: resolveSchema(operation.schemas[location], request[location]),
      validValue: request[location],
    }),
  );
  const randomValues = fc.sample(
    fc.oneof(fc.string({ unit: "binary" }), fc.double(), fc.boolean()),
    {
      seed: SEED,
      numRuns: fields.length,
    },
  );
  return fields.flatMap(({ keys, schema, validValue }, index) => [
    ...listInvalidValues(schema, validValue).map(value => createMutation(keys, value, true)),
    ...listBoundaryValues(schema, validValue).map(value => createMutation(keys, value, false)),
    createMutation(keys, randomValues[index], false),
  ]);
}

function listFileMutations(file: Buffer) {
  const edits = fc.sample(fc.tuple(fc.nat(file.length - 1), fc.nat(255)), {
    seed: SEED,
    numRuns: CORRUPT_FILE_COUNT,
    unbiased: true,
  });
  return [
    createMutation(["file"], Buffer.alloc(0), true),
    createMutation(["file"], file.subarray(0, file.length / 2), true),
    ...edits.map(([index, byte]) =>
      createMutation(["file"], Buffer.from(file.with(index, byte)), false),
    ),
  ];
}

/** Includes the optional fields that the valid request omits, and the first item of each array. */
function listNestedFields({ keys, schema, validValue }: Field): Field[] {
  const properties = schema.items ? { 0: schema.items } : (schema.properties ?? {});
  return Object.entries(properties).flatMap(([key, property]) => {
    const value: unknown = Object(validValue)[key];
    const field = {
      keys: [...keys, key],
      schema: resolveSchema(property, value),
      validValue: value,
    };
    return value ? [field, ...listNestedFields(field)] : [field];
  });
}

function createMutation(keys: string[], value: unknown, isInvalid: boolean): Mutation {
  const valueText = inspect(value, {
    maxStringLength: 40,
    maxArrayLength: 1,
    breakLength: Infinity,
  });
  return {
    description: `${keys.join(".")} = ${valueText}`,
    isInvalid,
    mutateRequest: request => replaceValue(request, keys, value),
  };
}

function replaceValue(
  container: object | undefined,
  [key = "", ...nestedKeys]: string[],
  value: unknown,
): object {
  const copy = Array.isArray(container) ? [...container] : { ...container };
  const newValue =
    nestedKeys.length === 0 ? value : replaceValue(Reflect.get(copy, key), nestedKeys, value);
  return Object.assign(copy, { [key]: newValue });
}
