import { fillPlaceholders, type Query } from "drizzle-orm";
import type { Database } from "./database.js";

/**
 * A prepared statement for hundreds of rows, where Drizzle's mapping would cost more than reading
 * them. Each column needs its field's name as an alias, and a type that pg returns as it is: text,
 * a UUID or an integer.
 */
export class UnmappedStatement<Row extends object> {
  private readonly query: Query;

  /** `name` must be unique in the server. */
  constructor(
    private readonly database: Database,
    private readonly name: string,
    builder: PromiseLike<Row[]> & { toSQL(): Query },
  ) {
    this.query = builder.toSQL();
  }

  async execute(placeholderValues: Record<string, unknown>): Promise<Row[]> {
    const { rows } = await this.database.$client.query<Row>({
      name: this.name,
      text: this.query.sql,
      values: fillPlaceholders(this.query.params, placeholderValues),
    });
    return rows;
  }
}
