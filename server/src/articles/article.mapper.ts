import type { ArticleRow } from "../database/schema/articles.js";
import type { Locale } from "../database/schema/columns.js";
import { toPhoto } from "../photos/photo.mapper.js";
import type { Article } from "./articles.schemas.js";

export function toArticle(row: ArticleRow, locale: Locale): Article {
  return {
    id: row.id,
    title: row.title[locale],
    summary: row.summary[locale],
    body: row.body[locale],
    photos: row.photos.map(toPhoto),
    lat: row.lat,
    lon: row.lon,
  };
}
