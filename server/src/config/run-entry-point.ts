import { ConfigurationError } from "./app-config.js";

/** Runs `main`, and exits with only the message if it throws a `ConfigurationError`. */
export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof ConfigurationError)) {
      throw error;
    }
    console.error(error.message);
    process.exit(1);
  }
}
