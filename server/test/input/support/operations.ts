import { readFileSync } from "node:fs";
import { resolveServerPath } from "../../../src/config/server-path.js";
import type { StaffRole } from "../../../src/database/schema/staff.js";

export interface JsonSchema {
  $ref?: string;
  allOf?: JsonSchema[];
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
  type?: string;
  format?: string;
  enum?: string[];
  properties?: Record<string, JsonSchema>;
  items?: JsonSchema;
  minimum?: number;
  maximum?: number;
  maxLength?: number;
  maxItems?: number;
}

interface OperationObject {
  operationId: string;
  parameters: { name: string; in: string; schema: JsonSchema }[];
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
  security?: Record<string, unknown>[];
  "x-minimum-role"?: StaffRole;
}

const document: {
  paths: Record<string, Partial<Record<Method, OperationObject>>>;
  components: { schemas: Record<string, JsonSchema> };
} = JSON.parse(readFileSync(resolveServerPath("openapi.json"), "utf8"));

const METHODS = ["get", "post", "put", "patch", "delete"] as const;
type Method = (typeof METHODS)[number];

export type Operation = ReturnType<typeof toOperation>;

/** Every route in openapi.json. */
export const OPERATIONS = Object.entries(document.paths).flatMap(([path, pathItem]) =>
  METHODS.flatMap(method =>
    pathItem[method] ? [toOperation(method, path, pathItem[method])] : [],
  ),
);

/** Follows references, and selects the member of a union by the `kind` of `value`. */
export function resolveSchema(schema: JsonSchema | undefined, value: unknown): JsonSchema {
  if (schema?.$ref) {
    const name = schema.$ref.replace("#/components/schemas/", "");
    return resolveSchema(document.components.schemas[name], value);
  }
  const members = (schema?.allOf ?? schema?.anyOf ?? schema?.oneOf ?? []).map(member =>
    resolveSchema(member, value),
  );
  const { kind } = Object(value);
  return (
    members.find(member => member.properties?.kind?.enum?.includes(kind)) ??
    members[0] ??
    schema ??
    {}
  );
}

function toOperation(method: Method, path: string, operation: OperationObject) {
  const [contentType, content] = Object.entries(operation.requestBody?.content ?? {})[0] ?? [];
  return {
    id: operation.operationId,
    method,
    path,
    contentType,
    isPublic: operation.security === undefined,
    minimumRole: operation["x-minimum-role"],
    schemas: {
      path: createParameterSchema(operation, "path"),
      query: createParameterSchema(operation, "query"),
      body: content?.schema,
    },
  };
}

function createParameterSchema({ parameters }: OperationObject, location: string): JsonSchema {
  const entries = parameters
    .filter(parameter => parameter.in === location)
    .map(parameter => [parameter.name, parameter.schema]);
  return { properties: Object.fromEntries(entries) };
}
