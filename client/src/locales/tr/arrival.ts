import type { arrival as en } from "../en/arrival";

export const arrival: typeof en = {
  title: "Ulaşım",
  drivingTime: "Yolculuk süresi",
  routeFromLocation: "Konumumdan rota oluştur",
  typeAddress: "Adres yaz",
  typeInstead: "Bunun yerine yola çıkacağınız yeri yazın.",
  openInMaps: "Haritalar’da aç",
  address: {
    label: "Başlangıç adresi",
    placeholder: "Adres, ilçe ya da havalimanı",
    submit: "Süreyi göster",
    notFound: "Bu adresi bulamadık. En yakın ili, ilçeyi ya da havalimanını deneyin.",
    ambiguous: "Hangisi size daha yakın?",
  },
  estimate: {
    fromLocation: "Konumunuzdan",
    fromAddress: "Başlangıç: {{name}}",
    duration: "Yaklaşık {{duration}}",
    roadDistance: "Arabayla yaklaşık {{distance}}, trafik hariç.",
    straightLine: "Kuş uçuşu {{distance}}",
    noDuration:
      "Oradan yolculuk süresini tahmin edemiyoruz. Tam rotayı Haritalar’da görebilirsiniz.",
    arrived: "Zaten buradasınız",
    welcome: "Hoş geldiniz! Marinada yolunuzu haritayla bulabilirsiniz.",
  },
  empty: {
    title: "Henüz ulaşım bilgisi yok",
    message: "Ulaşım seçenekleri eklendikçe burada görünecek.",
  },
};
