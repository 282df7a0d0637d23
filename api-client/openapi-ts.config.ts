import { defineConfig } from "@hey-api/openapi-ts";

export default defineConfig({
  input: "../server/openapi.json",
  output: "src/generated",
  plugins: [
    { name: "@hey-api/client-axios", throwOnError: true, baseUrl: false },
    "@hey-api/typescript",
    "@hey-api/sdk",
    // Forms validate with the named schemas. Per-operation schemas would only add to the bundle.
    { name: "zod", requests: false, responses: false },
  ],
});
