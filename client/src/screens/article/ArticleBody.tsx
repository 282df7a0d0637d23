import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Markdown, { type ASTNode, type RenderRules } from "react-native-markdown-display";
import { isWebUrl } from "@/domain/webUrl";
import { useServices } from "@/hooks/useServices";
import { Picture } from "@/ui/components/Picture";
import { Text } from "@/ui/components/Text";
import { layout, radii, spacing } from "@/ui/tokens";
import { ExternalBlockLink, ExternalLink } from "./ExternalLink";
import { BODY_LINE_HEIGHT, markdownStyles } from "./markdownStyles";

const RENDER_RULES: RenderRules = {
  heading1: renderHeading,
  heading2: renderHeading,
  heading3: renderHeading,
  heading4: renderHeading,
  heading5: renderHeading,
  heading6: renderHeading,
  text: (node, _children, _parents, _styles, inheritedStyles) => (
    <Text key={node.key} style={inheritedStyles}>
      {node.content}
    </Text>
  ),
  list_item: renderListItem,
  link: (node, children) => (
    <ExternalLink key={node.key} url={node.attributes.href}>
      {children}
    </ExternalLink>
  ),
  blocklink: (node, children) => (
    <ExternalBlockLink key={node.key} url={node.attributes.href}>
      {children}
    </ExternalBlockLink>
  ),
  image: ({ key, attributes }) => (
    <InlinePicture key={key} url={attributes.src} alt={attributes.alt} />
  ),
  // The default rule breaks the line wherever the source text was wrapped.
  softbreak: () => " ",
  // The library already puts the text after a hard break in its own block.
  hardbreak: () => null,
};

export function ArticleBody({ markdown }: { markdown: string }): ReactElement {
  return (
    <Markdown mergeStyle={false} style={markdownStyles} rules={RENDER_RULES}>
      {markdown}
    </Markdown>
  );
}

function renderHeading(node: ASTNode, children: ReactNode[]): ReactElement {
  return (
    <View key={node.key} accessible role="heading" style={styles.heading}>
      {children}
    </View>
  );
}

function renderListItem(node: ASTNode, children: ReactNode[], [list]: ASTNode[]): ReactElement {
  const itemNumber = Number(list?.attributes.start ?? 1) + node.index;

  return (
    <View key={node.key} style={styles.listItem}>
      <Text variant="subheading" color="discover" style={styles.listMarker}>
        {list?.type === "ordered_list" ? `${itemNumber}.` : "•"}
      </Text>
      <View style={styles.listContent}>{children}</View>
    </View>
  );
}

/** A `url` that starts with a slash is relative to the API, like the catalogue's photos. */
function InlinePicture({ url, alt }: { url: string; alt: string }): ReactElement | null {
  const { apiUrl } = useServices();
  const source = url.startsWith("/") ? apiUrl + url : url;

  return isWebUrl(source) ? <Picture source={source} alt={alt} style={styles.picture} /> : null;
}

const styles = StyleSheet.create({
  // A heading is closer to the text that follows it than to the text above.
  heading: { marginTop: spacing.md, marginBottom: -spacing.sm },
  listItem: { flexDirection: "row", gap: spacing.xs },
  listMarker: { minWidth: 20, lineHeight: BODY_LINE_HEIGHT },
  listContent: { ...layout.fill, gap: spacing.sm },
  picture: {
    width: "100%",
    aspectRatio: 3 / 2,
    marginVertical: spacing.xs,
    borderRadius: radii.card,
  },
});
