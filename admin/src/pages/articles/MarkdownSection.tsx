import { ActionIcon, Group, SimpleGrid, Text, Textarea } from "@mantine/core";
import type { GetInputPropsReturnType } from "@mantine/form";
import type { Locale } from "@meltem/api-client";
import { Bold, Heading, Italic, Link, List } from "lucide-react";
import { type ReactElement, useRef } from "react";
import { flushSync } from "react-dom";
import { useTranslation } from "react-i18next";
import { SectionCard } from "@/components/SectionCard";
import classes from "./Markdown.module.css";
import { MarkdownPreview } from "./MarkdownPreview";
import { applyFormat, type MarkdownFormat } from "./markdownFormats";

const TOOLBAR_BUTTONS = [
  { format: "heading", Icon: Heading },
  { format: "bold", Icon: Bold },
  { format: "italic", Icon: Italic },
  { format: "list", Icon: List },
  { format: "link", Icon: Link },
] as const;

interface MarkdownSectionProps {
  locale: Locale;
  inputProps: GetInputPropsReturnType;
}

/** An article's body in one language, beside its preview. */
export function MarkdownSection({ locale, inputProps }: MarkdownSectionProps): ReactElement {
  const { t } = useTranslation();
  const textareaRef = useRef<HTMLTextAreaElement>(null);
  const title = t("articles.body", { language: t(`common.languages.${locale}`) });

  function formatSelection(format: MarkdownFormat): void {
    const textarea = textareaRef.current;
    if (!textarea) return;
    const { value: text, selectionStart: start, selectionEnd: end } = textarea;
    const result = applyFormat({ text, start, end }, format);
    // The selection can be set only after the new text is in the element.
    flushSync(() => inputProps.onChange(result.text));
    textarea.focus();
    textarea.setSelectionRange(result.start, result.end);
  }

  return (
    <SectionCard title={title}>
      <SimpleGrid cols={{ base: 1, md: 2 }} mt={-8}>
        <div className={classes.pane}>
          <Group gap={0}>
            {TOOLBAR_BUTTONS.map(({ format, Icon }) => (
              <ActionIcon
                key={format}
                aria-label={t(`articles.formats.${format}`)}
                title={t(`articles.formats.${format}`)}
                onClick={() => formatSelection(format)}
              >
                <Icon size={18} />
              </ActionIcon>
            ))}
          </Group>
          <Textarea
            ref={textareaRef}
            aria-label={title}
            description={t("articles.markdownHint")}
            lang={locale}
            autosize
            minRows={10}
            {...inputProps}
          />
        </div>
        <div className={classes.pane}>
          <Text size="sm" fw={600} my="auto">
            {t("articles.preview")}
          </Text>
          <MarkdownPreview markdown={inputProps.value} locale={locale} />
        </div>
      </SimpleGrid>
    </SectionCard>
  );
}
