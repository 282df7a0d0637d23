import type { Executor } from "./database.js";

type PlaceholderValues = Record<string, unknown>;

interface PreparedQuery<Result> {
  execute(values: PlaceholderValues): Promise<Result>;
}

/**
 * A frequent statement that Drizzle builds once, and PostgreSQL parses once, per connection.
 * Unlike the result of Drizzle's `prepare`, it can run in any transaction.
 */
export class PreparedStatement<Result> {
  private readonly queriesBySession = new WeakMap<object, PreparedQuery<Result>>();

  /** `name` must be unique in the server. */
  constructor(
    private readonly name: string,
    private readonly buildQuery: (executor: Executor) => {
      prepare(name: string): PreparedQuery<Result>;
    },
  ) {}

  execute(executor: Executor, values: PlaceholderValues): Promise<Result> {
    // The transactions of one pooled connection share a Drizzle session.
    const { session } = executor._;
    let query = this.queriesBySession.get(session);
    if (!query) {
      query = this.buildQuery(executor).prepare(this.name);
      this.queriesBySession.set(session, query);
    }
    return query.execute(values);
  }
}
