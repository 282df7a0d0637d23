import { StyleSheet } from "react-native";
import { colors, fontFamilies, radii, spacing, typography } from "@/ui/tokens";

/** In points. Long text needs more leading than the interface does. */
export const BODY_LINE_HEIGHT = 27;

const codeBlock = {
  ...typography.body,
  padding: spacing.md,
  borderRadius: radii.control,
  backgroundColor: colors.field,
};
const tableCell = { ...typography.body, flex: 1, padding: spacing.sm };

// The keys are react-native-markdown-display's node types. Text styles cascade to child nodes.
export const markdownStyles = StyleSheet.create({
  body: {
    gap: spacing.lg,
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: 17,
    lineHeight: BODY_LINE_HEIGHT,
  },
  // A style that is left out keeps the library's default, which here adds margins.
  paragraph: { marginVertical: 0 },
  heading1: typography.title,
  heading2: { ...typography.titleSmall, fontSize: 20, lineHeight: 28 },
  heading3: typography.heading,
  heading4: typography.subheading,
  heading5: typography.subheading,
  heading6: typography.subheading,
  strong: { fontFamily: fontFamilies.semiBold },
  link: { color: colors.accent, textDecorationLine: "underline" },
  bullet_list: { gap: spacing.sm },
  ordered_list: { gap: spacing.sm },
  blockquote: {
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    borderLeftWidth: 3,
    borderLeftColor: colors.discover,
    color: colors.textSecondary,
  },
  hr: { height: 1, marginVertical: spacing.sm, backgroundColor: colors.divider },
  code_inline: { backgroundColor: colors.field },
  code_block: codeBlock,
  fence: codeBlock,
  table: { borderTopWidth: 1, borderColor: colors.divider },
  thead: { backgroundColor: colors.field },
  tr: { flexDirection: "row", borderBottomWidth: 1, borderColor: colors.divider },
  th: { ...tableCell, ...typography.label },
  td: tableCell,
});
