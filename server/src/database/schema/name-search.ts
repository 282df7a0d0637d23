import { type SQL, sql, type SQLWrapper } from "drizzle-orm";

/** Removes accents and apostrophes, and maps the letters that have no decomposition, such as ı. */
function foldName(name: SQLWrapper | string): SQL {
  const mappedName = sql`translate(replace(${name}, 'ß', 'ss'), 'IıØøŁłĐđ''’', 'iioolldd')`;
  return sql`regexp_replace(normalize(${mappedName}, NFD), '[\\u0300-\\u036f]', '', 'g')`;
}

/** The expression to index with GIN for `createNameSearchCondition`. */
export function createNameSearchVector(nameColumn: SQLWrapper): SQL {
  return sql`to_tsvector('simple', ${foldName(nameColumn)})`;
}

/** Matches when each word of `searchText` starts a word of the name: "isik ay" finds "Ayşe Işık". */
export function createNameSearchCondition(nameColumn: SQLWrapper, searchText: string): SQL {
  const words = searchText.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}'’]*/gu) ?? [];
  const prefixQuery = words.map(word => `${word}:*`).join(" & ");
  return sql`${createNameSearchVector(nameColumn)} @@ to_tsquery('simple', ${foldName(prefixQuery)})`;
}
