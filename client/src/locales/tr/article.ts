import type { article as en } from "../en/article";

export const article: typeof en = {
  overline: "Çevre rehberi · {{minutes}} dk okuma",
  showOnMap: "Haritada göster",
  linkFailed: "Bu bağlantı açılamıyor.",
};
