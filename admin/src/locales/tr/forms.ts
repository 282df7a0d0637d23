import type { forms as en } from "../en/forms";

export const forms: typeof en = {
  required: "Bu alanı doldurun.",
  invalid: "Bu değeri kontrol edin.",
  invalidFormat: "Bu değer beklenen biçimde değil.",
  invalidEmail: "ad@example.com biçiminde bir e-posta adresi girin.",
  invalidPhone: "Telefon numarası eksik veya hatalı.",
  invalidNumber: "Birim veya binlik ayırıcı olmadan yalnızca sayıyı yazın.",
  wholeNumber: "Tam sayı girin.",
  minLength_one: "En az {{count}} karakter girin.",
  minLength_other: "En az {{count}} karakter girin.",
  maxLength_one: "En fazla {{count}} karakter girin.",
  maxLength_other: "En fazla {{count}} karakter girin.",
  minItems_one: "En az {{count}} tane seçin.",
  minItems_other: "En az {{count}} tane seçin.",
  maxItems: "En fazla {{count}} tane seçin.",
  minValue: "En az {{count, number}} olmalıdır.",
  greaterThan: "{{count, number}} değerinden büyük olmalıdır.",
  maxValue: "En fazla {{count, number}} olabilir.",
  saved: "Değişiklikler kaydedildi",
  unsaved: "Kaydedilmemiş değişiklikler var",
  unchanged: "Kaydedilmemiş değişiklik yok",
  discard: {
    title: "Kaydetmeden çıkılsın mı?",
    description: "Girdiğiniz bilgiler henüz kaydedilmedi.",
    confirm: "Kaydetmeden çık",
    cancel: "Düzenlemeye dön",
  },
  stale: {
    title: "Sizden önce başka biri kaydetti",
    description:
      "Değişiklikleriniz korundu ve son kayıtla birleştirildi. İnceleyip yeniden kaydedin.",
    compare: "Gösterilen sürüm",
    edited: "Sizinki",
    latest: "Son kayıt",
    conflict: "Bu alanı ikiniz de değiştirdiniz.",
  },
};
