import type { family as en } from "../en/family";

export const family: typeof en = {
  types: { workshop: "Atölye", play: "Oyun seansı", package: "Aile paketi" },
  ages: {
    all: "Her yaş",
    range: "{{ageMin}}–{{ageMax}} yaş",
    from: "{{ageMin}} yaş ve üzeri",
    upTo: "{{ageMax}} yaş ve altı",
    underOne: "1 yaş altı",
    lastSeparator: " ve ",
    list_one: "{{ages}} yaş",
    list_other: "{{ages}} yaş",
    fieldLabel: "{{position}}. çocuğun yaşı",
    outOfRange: "Yalnızca {{range}} için",
  },
  filters: {
    types: { workshop: "Atölyeler", play: "Oyun alanları", package: "Paketler" },
    day: "Gün",
    anyDay: "Tüm günler",
    ages: "Çocukların yaşları",
    agesHint:
      "Her çocuk için bir yaşa dokunun. Yaşlar, rezervasyonlarınız için bu telefonda saklanır.",
    noAges: "Henüz çocuk eklenmedi",
    addChild: "Çocuk ekle: {{age}}",
    removeChild: "Çocuğu çıkar: {{age}}",
    partialMatches: "En az bir çocuğa uyanları da göster",
    showPartialMatches: "En az birine uyanları göster",
    noSharedMatches: "Çocuklarınızın hepsine birden uyan bir etkinlik yok.",
    noMatchesHint: "Başka bir gün deneyin ya da çocukların yaşını kontrol edin.",
  },
  partialMatch_one: "{{ages}} yaşındaki çocuğunuz için uygun değil",
  partialMatch_other: "{{ages}} yaşındaki çocuklarınız için uygun değil",
  suggestDay: "Çocuklarınızın yaşına göre atölye, öğle yemeği ve tekne turu",
};
