/** Lower-case words without diacritics: "İskele BALIK" gives "iskele" and "balik". */
export function listSearchWords(text: string): string[] {
  return text
    .normalize("NFD")
    .replace(/\p{M}/gu, "")
    .toLowerCase()
    .replaceAll("ı", "i")
    .split(/[^\p{L}\p{N}]+/u)
    .filter(word => word !== "");
}
