import { Client } from "pg";
import { ConfigurationError } from "../config/app-config.js";

const CONNECTION_TIMEOUT_MS = 5000;

/** Opens one connection, or throws a one-line error with the cause, the host and the variable. */
export async function connectClient(databaseUrl: string): Promise<Client> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return client;
  } catch (error) {
    throw new ConfigurationError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${describeCause(error)}). Check DATABASE_URL.`,
      { cause: error },
    );
  }
}

function describeCause(error: unknown): string {
  // A host name with both IPv4 and IPv6 addresses fails with one error per address.
  const cause: unknown = error instanceof AggregateError ? error.errors[0] : error;
  return cause instanceof Error ? cause.message : String(cause);
}
