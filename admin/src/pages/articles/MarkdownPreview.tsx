import { Text, Typography } from "@mantine/core";
import type { Locale } from "@meltem/api-client";
import { type ComponentProps, memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Markdown, { type Components } from "react-markdown";
import remarkGfm from "remark-gfm";
import classes from "./Markdown.module.css";

const COMPONENTS: Components = {
  // The page has its own h1, and following a link must not leave the unsaved form.
  h1: "h2",
  a: ({ href, children }) => (
    <a href={href} target="_blank" rel="noreferrer">
      {children}
    </a>
  ),
  img: PreviewImage,
};

/** The console's Content Security Policy blocks images from other origins. */
function PreviewImage({ src, alt }: ComponentProps<"img">): ReactElement {
  const { t } = useTranslation();
  if (src?.startsWith("/")) return <img src={src} alt={alt} />;
  return (
    <Text span inherit c="dimmed">
      {t("articles.externalImage", { url: src })}
    </Text>
  );
}

interface MarkdownPreviewProps {
  markdown: string;
  locale: Locale;
}

/** Like the app, it draws tables and strikethrough, and shows HTML as text. */
export const MarkdownPreview = memo(function MarkdownPreview({
  markdown,
  locale,
}: MarkdownPreviewProps): ReactElement {
  const { t } = useTranslation();
  if (markdown.trim() === "") {
    return (
      <Text size="sm" c="dimmed" className={classes.preview}>
        {t("articles.emptyPreview")}
      </Text>
    );
  }
  return (
    <Typography lang={locale} className={classes.preview}>
      <Markdown remarkPlugins={[[remarkGfm, { singleTilde: false }]]} components={COMPONENTS}>
        {markdown}
      </Markdown>
    </Typography>
  );
});
