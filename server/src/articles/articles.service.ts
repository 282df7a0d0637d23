import { Injectable } from "@nestjs/common";
import type { Locale } from "../database/schema/columns.js";
import { toArticle } from "./article.mapper.js";
import { ArticlesRepository } from "./articles.repository.js";
import type { Article } from "./articles.schemas.js";

@Injectable()
export class ArticlesService {
  constructor(private readonly repository: ArticlesRepository) {}

  async listArticles(locale: Locale): Promise<Article[]> {
    const rows = await this.repository.listArticles();
    return rows.map(row => toArticle(row, locale));
  }
}
