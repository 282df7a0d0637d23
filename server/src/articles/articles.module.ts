import { Module } from "@nestjs/common";
import { PhotosModule } from "../photos/photos.module.js";
import { ArticlesController } from "./articles.controller.js";
import { ArticlesRepository } from "./articles.repository.js";
import { ArticlesService } from "./articles.service.js";
import { StaffArticlesController } from "./staff-articles.controller.js";
import { StaffArticlesService } from "./staff-articles.service.js";

@Module({
  imports: [PhotosModule],
  controllers: [ArticlesController, StaffArticlesController],
  providers: [ArticlesRepository, ArticlesService, StaffArticlesService],
})
export class ArticlesModule {}
