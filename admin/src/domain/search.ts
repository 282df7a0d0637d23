/** Ignores case and Turkish letters, so that "iskele balik" matches "İskele Balık". */
export function matchesSearch(text: string, searchText: string): boolean {
  const foldedText = foldText(text);
  return foldText(searchText)
    .split(/\s+/)
    .every(word => foldedText.includes(word));
}

function foldText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/\p{Mark}/gu, "")
    .toLowerCase()
    .replaceAll("ı", "i");
}
