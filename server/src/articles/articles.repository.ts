import { Inject, Injectable } from "@nestjs/common";
import { desc, eq } from "drizzle-orm";
import { type Database, type Executor, getOnlyRow } from "../database/database.js";
import { BROWSING_DATABASE } from "../database/database.module.js";
import { type ArticleRow, articles } from "../database/schema/articles.js";

@Injectable()
export class ArticlesRepository {
  constructor(@Inject(BROWSING_DATABASE) private readonly database: Database) {}

  listArticles(): Promise<ArticleRow[]> {
    return this.database.select().from(articles).orderBy(desc(articles.createdAt), articles.id);
  }

  async lockArticle(transaction: Executor, id: string): Promise<ArticleRow | undefined> {
    const [row] = await transaction
      .select()
      .from(articles)
      .where(eq(articles.id, id))
      .for("update");
    return row;
  }

  async insertArticle(
    transaction: Executor,
    values: typeof articles.$inferInsert,
  ): Promise<ArticleRow> {
    return getOnlyRow(await transaction.insert(articles).values(values).returning());
  }

  async updateArticle(
    transaction: Executor,
    id: string,
    values: Partial<ArticleRow>,
  ): Promise<ArticleRow> {
    return getOnlyRow(
      await transaction.update(articles).set(values).where(eq(articles.id, id)).returning(),
    );
  }

  async deleteArticle(transaction: Executor, id: string): Promise<void> {
    await transaction.delete(articles).where(eq(articles.id, id));
  }
}
