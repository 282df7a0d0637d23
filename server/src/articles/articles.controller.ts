import { Controller, Get } from "@nestjs/common";
import { z } from "zod";
import { Public } from "../access/access.decorators.js";
import { RequestLocale } from "../common/locale.js";
import { RespondsCached } from "../common/responds.decorator.js";
import type { Locale } from "../database/schema/columns.js";
import { type Article, articleSchema } from "./articles.schemas.js";
import { ArticlesService } from "./articles.service.js";

@Public()
@Controller("articles")
export class ArticlesController {
  constructor(private readonly service: ArticlesService) {}

  @Get()
  @RespondsCached(z.array(articleSchema))
  listArticles(@RequestLocale() locale: Locale): Promise<Article[]> {
    return this.service.listArticles(locale);
  }
}
