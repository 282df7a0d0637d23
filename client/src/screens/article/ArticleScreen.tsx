import type { Article } from "@meltem/api-client";
import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DetailQueryState } from "@/components/DetailQueryState";
import { DetailScreen } from "@/components/DetailScreen";
import { ShareButton } from "@/components/ShareButton";
import { estimateReadingMinutes } from "@/domain/readingTime";
import { useArticleQuery } from "@/hooks/catalogue";
import { Button } from "@/ui/components/Button";
import { Divider } from "@/ui/components/Divider";
import { Footer } from "@/ui/components/Footer";
import { Text } from "@/ui/components/Text";
import { spacing } from "@/ui/tokens";
import { ArticleBody } from "./ArticleBody";

export function ArticleScreen({ route }: StaticScreenProps<{ articleId: string }>): ReactElement {
  const { t } = useTranslation();
  const query = useArticleQuery(route.params.articleId);

  return (
    <DetailQueryState query={query}>
      {article => (
        <DetailScreen
          query={query}
          title={article.title}
          photos={article.photos}
          actions={<ShareButton message={article.title} path={`articles/${article.id}`} />}
          footer={hasLocation(article) && <MapFooter article={article} />}
        >
          <View style={styles.header}>
            <Text variant="labelSmall" color="discover">
              {t("article.overline", { minutes: estimateReadingMinutes(article.body) })}
            </Text>
            <Text role="heading" variant="title">
              {article.title}
            </Text>
            <Text variant="bodyLarge" color="textSecondary">
              {article.summary}
            </Text>
          </View>
          <Divider />
          <ArticleBody markdown={article.body} />
        </DetailScreen>
      )}
    </DetailQueryState>
  );
}

type LocatedArticle = Article & { lat: number; lon: number };

function hasLocation(article: Article): article is LocatedArticle {
  return article.lat !== null && article.lon !== null;
}

function MapFooter({ article: { lat, lon, title } }: { article: LocatedArticle }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Footer>
      <Button
        icon={MapPin}
        label={t("article.showOnMap")}
        onPress={() => navigation.navigate("FocusedMap", { lat, lon, label: title })}
      />
    </Footer>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs },
});
