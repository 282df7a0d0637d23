import { DEFAULT_DATABASE_URL } from "../local-database.js";

process.env.DATABASE_URL ||= DEFAULT_DATABASE_URL;
// Imported dynamically, because the command reads the environment as soon as it loads.
await import("../../src/commands/import-map.js");
