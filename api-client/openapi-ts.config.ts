import { defineConfig } from "@hey-api/openapi-ts";

/**
 * The phone app's schemas, and those that they refer to, get a module of their own. Metro does no
 * tree shaking, so the full module would be bundled, and all its schemas built at every launch.
 */
const APP_SCHEMA_NAMES = [
  "zAmenityKind",
  "zBookingKind",
  "zBookingStatus",
  "zCreateEnquiryRequest",
  "zCuisine",
  "zDevicePlatform",
  "zEventCategory",
  "zLocale",
  "zMeal",
  "zPlanItem",
  "zProblem",
  "zProblemCode",
  "zUpdateAccountRequest",
  "zUpdateBookingRequest",
  "zVenueFeature",
];

export default defineConfig({
  input: "../server/openapi.json",
  output: "src/generated",
  parser: {
    hooks: {
      symbols: {
        getFilePath: ({ name }) => (APP_SCHEMA_NAMES.includes(name) ? "zod-app" : undefined),
        getExportFromFilePath: ({ name }) =>
          APP_SCHEMA_NAMES.includes(name) ? ["zod"] : undefined,
      },
    },
  },
  plugins: [
    { name: "@hey-api/client-axios", throwOnError: true, baseUrl: false },
    "@hey-api/typescript",
    "@hey-api/sdk",
    // Forms validate with the named schemas. Per-operation schemas would only add to the bundle.
    { name: "zod", requests: false, responses: false },
  ],
});
