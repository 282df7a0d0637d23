import { Body, Controller, Delete, Get, HttpStatus, Param, Post, Put } from "@nestjs/common";
import { CurrentStaff, StaffOnly } from "../access/access.decorators.js";
import type { Staff } from "../access/principals.js";
import { idSchema } from "../common/field.schemas.js";
import { Responds, RespondsNoContent } from "../common/responds.decorator.js";
import {
  type CreateArticleRequest,
  createArticleRequestSchema,
  type StaffArticle,
  staffArticleSchema,
  type UpdateArticleRequest,
  updateArticleRequestSchema,
} from "./staff-articles.schemas.js";
import { StaffArticlesService } from "./staff-articles.service.js";

@Controller("staff/articles")
@StaffOnly("administrator")
export class StaffArticlesController {
  constructor(private readonly service: StaffArticlesService) {}

  @Get()
  @Responds(staffArticleSchema.array())
  listStaffArticles(): Promise<StaffArticle[]> {
    return this.service.listArticles();
  }

  @Post()
  @Responds(staffArticleSchema, HttpStatus.CREATED)
  createArticle(
    @CurrentStaff() staff: Staff,
    @Body({ schema: createArticleRequestSchema }) request: CreateArticleRequest,
  ): Promise<StaffArticle> {
    return this.service.createArticle(staff, request);
  }

  @Put(":id")
  @Responds(staffArticleSchema)
  updateArticle(
    @CurrentStaff() staff: Staff,
    @Param("id", { schema: idSchema }) id: string,
    @Body({ schema: updateArticleRequestSchema }) request: UpdateArticleRequest,
  ): Promise<StaffArticle> {
    return this.service.updateArticle(staff, id, request);
  }

  @Delete(":id")
  @RespondsNoContent()
  deleteArticle(
    @CurrentStaff() staff: Staff,
    @Param("id", { schema: idSchema }) id: string,
  ): Promise<void> {
    return this.service.deleteArticle(staff, id);
  }
}
