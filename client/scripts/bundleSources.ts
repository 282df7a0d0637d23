// Source maps list paths from the repository's root.
const DEVELOPMENT_SOURCE_PATTERNS = [
  /^\/client\/(dev|test)\//,
  /^\/client\/src\/.*\.test\.tsx?$/,
  /\/node_modules\/react-native-web\//,
];

const ENTRY_SOURCE = "/client/index.ts";

/** The `sources` of a source map that a production bundle must not contain. */
export function listDevelopmentSources(sources: string[]): string[] {
  // With another entry or path format, the patterns would match nothing and the check would pass.
  if (!sources.includes(ENTRY_SOURCE)) throw new Error(`sources must include ${ENTRY_SOURCE}`);
  return sources.filter(source =>
    DEVELOPMENT_SOURCE_PATTERNS.some(pattern => pattern.test(source)),
  );
}
