import { type Column, type SQL, sql } from "drizzle-orm";

/**
 * For a prepared statement, whose text is fixed: keeps the rows where `column` equals the
 * placeholder, or every row if the placeholder is null.
 */
export function createOptionalFilter(column: Column, placeholderName: string): SQL {
  const value = sql`${sql.placeholder(placeholderName)}::${sql.raw(column.getSQLType())}`;
  return sql`(${value} is null or ${column} = ${value})`;
}
