import { type Column, type SQL, sql } from "drizzle-orm";

/**
 * For a prepared statement, whose text is fixed: keeps the rows where the non-null `column` equals
 * the placeholder, or every row if the placeholder is null. It uses no index, so the statement
 * needs another condition that does.
 */
export function createOptionalFilter(column: Column, placeholderName: string): SQL {
  return sql`coalesce(${column} = ${sql.placeholder(placeholderName)}, true)`;
}
