import type { DemoArticle } from "../demo-types.js";

export const EXCURSION_ARTICLES: DemoArticle[] = [
  {
    title: { en: "Up to the Windmills", tr: "Yel Değirmenlerine Doğru" },
    summary: {
      en: "A forty-minute climb through thyme and lavender to the peninsula’s best sunset.",
      tr: "Kekik ve lavanta kokuları arasında kırk dakikalık bir yokuş, sonunda yarımadanın en güzel gün batımı.",
    },
    body: {
      en: `The wind that gives the marina its name once ground the peninsula’s flour. Three white mills still stand on the ridge, their sails turned to the north-west.

## The way up

1. Leave by Marina Avenue and cross the coast road.
2. Take the stone mule track beside the domed cistern.
3. At the carob tree, keep left. The mills appear all at once.

The track is **steep and uneven**. With a wheelchair or a buggy, take a taxi: the road ends beside the first mill.

## What to bring

- Water, since nothing is sold at the top
- A layer against the wind
- A torch, if you mean to stay for the afterglow

Sailors know this wind as the *meltemi*. Read [how it forms](https://en.wikipedia.org/wiki/Etesian) while you get your breath back.`,
      tr: `Marinaya adını veren rüzgâr, bir zamanlar yarımadanın ununu öğütürdü. Sırttaki üç beyaz değirmen, kanatları karayele dönük, hâlâ ayakta.

## Nasıl çıkılır?

1. Marina Caddesi’nden çıkıp sahil yolunun karşısına geçin.
2. Kubbeli sarnıcın yanındaki taş patikaya sapın.
3. Keçiboynuzu ağacından sola dönün; değirmenler birden karşınıza çıkacak.

Patika **dik ve engebeli**. Tekerlekli sandalye ya da pusetle gidecekseniz taksiye binin; yol ilk değirmenin dibinde bitiyor.

## Yanınıza alın

- Su; tepede büfe yok
- Rüzgâra karşı ince bir hırka
- Karanlığa kalacaksanız el feneri

Soluklanırken *meltemin* [nasıl oluştuğuna](https://tr.wikipedia.org/wiki/Meltem) göz atabilirsiniz.`,
    },
    photoNames: ["hilltop-windmills", "marina-golden-hour", "kite-workshop"],
    lat: 37.0868,
    lon: 27.3094,
  },
  {
    title: { en: "Market Day in the Village", tr: "Köyde Pazar Kurulunca" },
    summary: {
      en: "On Thursdays the growers come down from the hills. Go early, and go hungry.",
      tr: "Perşembeleri köylüler bahçesinde ne varsa tezgâha indirir. Erken gidin, aç gidin.",
    },
    body: {
      en: `Every Thursday, striped awnings fill the lanes ten minutes’ walk from the marina. Our chefs are there by eight, and it pays to follow them.

## Worth carrying home

- **Bodrum mandarins**, fresh in winter and dried all year
- **Cracked green olives** with lemon and wild fennel
- **Pine honey** from the forests of Muğla
- **Tulum cheese**, sharp and crumbly

## How it is done

Tasting is expected; haggling over food is not. Bring small notes and a bag, and greet the stallholder with *kolay gelsin*, “may it come easily”.

Finish at the far end, where [gözleme](https://en.wikipedia.org/wiki/G%C3%B6zleme) is rolled as thin as paper and filled with greens.`,
      tr: `Her perşembe, marinaya on dakika uzaklıktaki sokaklar çizgili tentelerle örtülür. Bizim şefler saat sekizde oradadır; peşlerine takılan pişman olmaz.

## Almadan dönmeyin

- **Bodrum mandalinası:** kışın tazesi, her mevsim kurusu
- **Kırma yeşil zeytin:** limonlu, arapsaçlı
- **Çam balı:** Muğla ormanlarından
- **Tulum peyniri:** keskin ve yağlı

## Pazarın usulü

Tatmadan almayın, teyzeler gücenir. Yanınızda bozuk para ve file bulunsun; bir *kolay gelsin* de çoğu zaman fazladan bir demet roka demektir.

Turu pazarın sonunda, sacdan yeni inmiş otlu bir [gözlemeyle](https://tr.wikipedia.org/wiki/G%C3%B6zleme) bitirin.`,
    },
    photoNames: ["village-market", "turkish-breakfast", "garden-salad-bowls"],
    lat: 37.1049,
    lon: 27.2957,
  },
  {
    title: { en: "A Temple Among the Olives", tr: "Zeytinlikteki Tapınak" },
    summary: {
      en: "Half a day at Euromos, where you may well have the columns to yourself.",
      tr: "Euromos’ta yarım gün: sütunlarla baş başa kalmanız işten bile değil.",
    },
    body: {
      en: `Just beyond Milas, the columns of a temple to Zeus rise out of an olive grove. It was built in the second century, and most traffic passes without slowing.

## What to look for

- **Unfluted columns**, which suggest that the work was never finished
- **Carved panels** naming the citizens who paid for them
- **The theatre**, half hidden on the slope among the trees

## Planning the trip

Allow about an hour and a quarter each way by car. Go early or late, when the stone turns gold; in spring the ground is red with poppies. The paths are earth and loose stone, so wear proper shoes.

There is more on the city’s history [on Wikipedia](https://en.wikipedia.org/wiki/Euromus).`,
      tr: `Milas’ı biraz geçince zeytinlerin arasından Zeus Tapınağı’nın sütunları yükselir. İkinci yüzyıldan beri oradadır ama yoldan geçenlerin çoğu farkına bile varmaz.

## Gözünüzden kaçmasın

- **Yivsiz sütunlar:** yapının hiç bitirilemediğini düşündürüyor
- **Yazıtlar:** sütunların parasını ödeyenlerin adlarını taşıyor
- **Tiyatro:** yamaçta, ağaçların arasına saklanmış

## Yola çıkmadan

Arabayla tek yön yaklaşık bir saat on beş dakika. Taşların altın rengine döndüğü sabah ya da akşamüstü saatlerini seçin; baharda her yer gelincik olur. Zemin toprak ve taşlık, sağlam ayakkabı giyin.

Kentin tarihini merak ederseniz [Vikipedi’de](https://tr.wikipedia.org/wiki/Euromos) ayrıntısı var.`,
    },
    photoNames: ["ancient-ruins", "hilltop-windmills", "kilim-shop"],
    lat: 37.3742,
    lon: 27.6753,
  },
];
