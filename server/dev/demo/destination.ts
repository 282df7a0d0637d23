import type { destination } from "../../src/database/schema/destination.js";
import { DEMO_ORIGINS } from "./origins.js";

export const DEMO_DESTINATION: typeof destination.$inferInsert = {
  name: { en: "Meltem Marina", tr: "Meltem Marina" },
  // Meltem Square: on land, so that a maps app can route to it.
  lat: 37.104658,
  lon: 27.284225,
  address: "Marina Caddesi No: 1, 48990 Bodrum/Muğla",
  phone: "+902520000100",
  email: "info@meltem.example",
  arrivalOptions: [
    {
      kind: "road",
      title: { en: "By car or taxi", tr: "Arabayla ya da taksiyle" },
      text: {
        en: "Leave the D330 at Torba and follow the north coast road to the Meltem Marina signs. Allow 30 minutes from Bodrum and 55 from the airport.",
        tr: "D330’dan Torba kavşağında ayrılın, kuzey sahil yolunda Meltem Marina tabelalarını izleyin. Bodrum’dan 30, havalimanından 55 dakika sürer.",
      },
    },
    {
      kind: "road",
      title: { en: "By minibus", tr: "Dolmuşla" },
      text: {
        en: "A dolmuş leaves Bodrum bus station every 20 minutes from 07:00 until midnight, and stops at the gate on Marina Avenue.",
        tr: "Bodrum Otogarı’ndan 07:00 ile gece yarısı arasında 20 dakikada bir kalkan dolmuşlar, Marina Caddesi’ndeki kapının önünde durur.",
      },
    },
    {
      kind: "sea",
      title: { en: "By sea taxi or shuttle boat", tr: "Deniz taksi ya da dolmuş tekneyle" },
      text: {
        en: "Boats from Bodrum and Türkbükü land at the Ferry Pier every day. The Türkbükü shuttle has step-free boarding.",
        tr: "Bodrum ve Türkbükü tekneleri her gün Feribot İskelesi’ne yanaşır. Türkbükü teknesine biniş basamaksızdır.",
      },
    },
    {
      kind: "sea",
      title: { en: "In your own boat", tr: "Kendi teknenizle" },
      text: {
        en: "Call “Meltem Marina” on VHF channel 73 a mile out, and a tender will lead you to a visitor berth. Stays of up to four hours are free.",
        tr: "Bir mil kala VHF 73. kanaldan “Meltem Marina”ya çağrı yapın; palamar botu sizi misafir iskelesine götürsün. Dört saate kadar bağlama ücretsiz.",
      },
    },
    {
      kind: "parking",
      title: { en: "Parking", tr: "Otopark" },
      text: {
        en: "The main car park on Marina Avenue never closes, and there is a smaller one at the beach. Two hours are free, then it is ₺60 an hour. Accessible bays are always free.",
        tr: "Marina Caddesi’ndeki ana otopark 24 saat açık; plajda daha küçük bir otopark da var. İlk iki saat ücretsiz, sonrası saatlik ₺60. Engelli park yerlerinden ücret alınmaz.",
      },
    },
    {
      kind: "valet",
      title: { en: "Valet", tr: "Vale" },
      text: {
        en: "Drive up to Meltem Palas at any hour, whether or not you are staying. It costs ₺400 a day, and any restaurant will ring ahead for your car.",
        tr: "Otelde kalmasanız da aracınızı günün her saati Meltem Palas’ın kapısına bırakabilirsiniz. Günlük ₺400. Kalkarken restorana söyleyin, aracınız hazır olsun.",
      },
    },
    {
      kind: "ev",
      title: { en: "EV charging", tr: "Elektrikli araç şarjı" },
      text: {
        en: "Ten chargers, two of them rapid, stand at the east end of the main car park. Parking is free while you charge.",
        tr: "Ana otoparkın doğu ucunda, ikisi hızlı olmak üzere on şarj ünitesi var. Şarj süresince otopark ücreti alınmaz.",
      },
    },
  ],
  origins: DEMO_ORIGINS,
};
