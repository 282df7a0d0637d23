import { listDevelopmentSources } from "./bundleSources";

const ENTRY_SOURCE = "/client/index.ts";

test.each([
  "/client/dev/createFakePushGateway.ts",
  "/client/test/keychain.ts",
  "/client/src/domain/time.test.ts",
  "/node_modules/react-native-web/dist/index.js",
])("%s is a development source", source => {
  expect(listDevelopmentSources([ENTRY_SOURCE, source])).toEqual([source]);
});

test("a library's own dev directory is not a development source", () => {
  const sources = [ENTRY_SOURCE, "/node_modules/library/dev/index.js"];

  expect(listDevelopmentSources(sources)).toEqual([]);
});

test("a source map without the production entry is rejected", () => {
  expect(() => listDevelopmentSources(["dev/index.ts"])).toThrow(ENTRY_SOURCE);
});
