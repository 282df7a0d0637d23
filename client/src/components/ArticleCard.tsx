import type { Article } from "@meltem/api-client";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { estimateReadingMinutes } from "@/domain/readingTime";
import { useResolvePhoto } from "@/hooks/useResolvePhoto";
import { Card } from "@/ui/components/Card";
import { Picture } from "@/ui/components/Picture";
import { Text } from "@/ui/components/Text";
import { joinLabels } from "@/ui/joinLabels";
import { spacing } from "@/ui/tokens";

type ArticleCardProps = { article: Article };

export function ArticleCard({ article }: ArticleCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const resolvePhoto = useResolvePhoto();
  const overline = t("article.overline", { minutes: estimateReadingMinutes(article.body) });

  return (
    <Card
      padded={false}
      aria-label={joinLabels(article.title, overline, article.summary)}
      onPress={() => navigation.navigate("Article", { articleId: article.id })}
    >
      <Picture {...resolvePhoto(article.photos[0])} style={styles.cover} />
      <View style={styles.text}>
        <Text variant="labelSmall" color="discover">
          {overline}
        </Text>
        <Text variant="titleSmall">{article.title}</Text>
        <Text color="textSecondary" numberOfLines={3}>
          {article.summary}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { width: "100%", aspectRatio: 2.15 },
  text: { gap: 2, padding: spacing.lg, paddingTop: spacing.md },
});
