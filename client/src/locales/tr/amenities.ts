import type { amenities as en } from "../en/amenities";

export const amenities: typeof en = {
  title: "Hizmetler",
  freeAdmission: "Giriş ücretsiz",
  petsWelcome: "Evcil hayvan dostu",
  nearest: "En yakın",
  walkingFrom: "Başlangıç noktası",
  pickStart: "En yakındakileri görmek için bir başlangıç noktası seçin.",
  rightHere: "Hemen yanınızda",
  showOnMap: "Haritada gösterir",
  directionsTo: "Yol tarifi: {{name}}",
  empty: { title: "Henüz kayıt yok", message: "Hizmetler eklendikçe burada görünecek." },
  keywords: {
    toilets: "wc lavabo tuvaletler",
    info: "bilgi yardım",
    firstaid: "ilkyardım doktor sağlık revir",
    babychange: "alt değiştirme emzirme",
    atm: "bankamatik banka para nakit",
    stepfree: "asansör rampa tekerlekli sandalye engelli basamaksız",
    wifi: "wifi internet kablosuz",
    prayer: "namaz cami ibadet",
    lostfound: "buluntu",
    parking: "park araba",
    valet: "park araba",
    ev: "elektrikli şarj istasyonu",
    pier: "tekne feribot bağlama",
  },
};
