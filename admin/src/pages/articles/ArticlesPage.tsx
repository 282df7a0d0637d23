import { Text } from "@mantine/core";
import { useQuery } from "@tanstack/react-query";
import { Newspaper } from "lucide-react";
import type { ReactElement } from "react";
import { CardGrid, CardGridSkeleton } from "@/components/content/CardGrid";
import { ListPage } from "@/components/content/ListPage";
import { CardLink } from "@/components/content/links";
import { useLocale } from "@/hooks/useLocale";
import { articlesQuery } from "./articleQueries";

export function ArticlesPage(): ReactElement {
  const locale = useLocale();
  const query = useQuery(articlesQuery);
  return (
    <ListPage
      section="articles"
      icon={Newspaper}
      query={query}
      skeleton={<CardGridSkeleton />}
      getName={article => article.title}
      renderRows={articles => (
        <CardGrid>
          {articles.map(({ id, title, summary, photos }) => (
            <CardLink
              key={id}
              id={id}
              name={title[locale]}
              photo={photos[0]}
              icon={Newspaper}
              color="teal"
            >
              <Text size="sm" c="dimmed" lineClamp={2}>
                {summary[locale]}
              </Text>
            </CardLink>
          ))}
        </CardGrid>
      )}
    />
  );
}
