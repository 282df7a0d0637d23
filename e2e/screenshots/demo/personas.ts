/** The visitor of each language, and what they and the staff write. */
export const PERSONAS = {
  en: {
    profile: { name: "Emma Wilson", phone: "+447400123456" },
    email: "emma@example.com",
    note: "One high chair, please",
    question: "Could we view one with a sea view next Saturday?",
    answer: "Of course. We’ll meet you at the sales office at 11:00.",
    declineReason: "The hotel is closed for a private event.",
    cancellationReason: "Strong winds are forecast.",
  },
  tr: {
    profile: { name: "Gülşen Çağlayan Öztürk", phone: "+905320000000" },
    email: "gulsen.caglayan@example.com",
    note: "Bir mama sandalyesi rica ederiz",
    question: "Gelecek cumartesi deniz manzaralı bir evi gezebilir miyiz?",
    answer: "Elbette. Sizi saat 11:00’de satış ofisinde bekliyoruz.",
    declineReason: "Otelimiz özel bir davet nedeniyle kapalı.",
    cancellationReason: "Şiddetli rüzgâr bekleniyor.",
  },
};
