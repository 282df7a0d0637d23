export type MarkdownFormat = "heading" | "bold" | "italic" | "list" | "link";

/** A text and the half-open range that is selected in it. */
interface TextSelection {
  text: string;
  start: number;
  end: number;
}

export function applyFormat(selection: TextSelection, format: MarkdownFormat): TextSelection {
  switch (format) {
    case "heading":
      return toggleLinePrefix(selection, "## ");
    case "list":
      return toggleLinePrefix(selection, "- ");
    case "bold":
      return wrapSelection(selection, "**", "**");
    case "italic":
      return wrapSelection(selection, "*", "*");
    case "link":
      return wrapSelection(selection, "[", "](https://)");
  }
}

/** Markdown ignores a marker with a space on its inner side, so selected spaces stay outside. */
function wrapSelection(
  { text, start, end }: TextSelection,
  prefix: string,
  suffix: string,
): TextSelection {
  const content = text.slice(start, end).trim();
  const contentStart = text.indexOf(content, start);
  const contentEnd = contentStart + content.length;
  return {
    text: text.slice(0, contentStart) + prefix + content + suffix + text.slice(contentEnd),
    start: contentStart + prefix.length,
    end: contentEnd + prefix.length,
  };
}

function toggleLinePrefix({ text, start, end }: TextSelection, prefix: string): TextSelection {
  const blockStart = text.slice(0, start).lastIndexOf("\n") + 1;
  // A selection that ends with a line break does not include the next line.
  const blockEnd = `${text}\n`.indexOf("\n", Math.max(start, end - 1));
  const block = text
    .slice(blockStart, blockEnd)
    .split("\n")
    .map(line => (line.startsWith(prefix) ? line.slice(prefix.length) : prefix + line))
    .join("\n");
  const caretIndex = blockStart + block.length;
  return {
    text: text.slice(0, blockStart) + block + text.slice(blockEnd),
    start: caretIndex,
    end: caretIndex,
  };
}
