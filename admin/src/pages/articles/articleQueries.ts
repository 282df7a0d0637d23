import { listStaffArticles, type StaffArticle } from "@meltem/api-client";
import { queryOptions } from "@tanstack/react-query";

export async function loadArticles(): Promise<StaffArticle[]> {
  return (await listStaffArticles()).data;
}

export const articlesQuery = queryOptions({ queryKey: ["staffArticles"], queryFn: loadArticles });
