import { Inject, Injectable } from "@nestjs/common";
import { desc } from "drizzle-orm";
import type { Database } from "../database/database.js";
import { DATABASE } from "../database/database.module.js";
import { type ArticleRow, articles } from "../database/schema/articles.js";

@Injectable()
export class ArticlesRepository {
  constructor(@Inject(DATABASE) private readonly database: Database) {}

  listArticles(): Promise<ArticleRow[]> {
    return this.database.select().from(articles).orderBy(desc(articles.createdAt), articles.id);
  }
}
