import type { DemoArticle } from "../demo-types.js";

export const MARINA_ARTICLES: DemoArticle[] = [
  {
    title: { en: "Your First Night at a Meyhane", tr: "Meyhane Sofrasının Adabı" },
    summary: {
      en: "What to order, in which order, and why nobody is in a hurry.",
      tr: "Ne söylenir, hangi sırayla gelir, neden kimsenin acelesi yoktur?",
    },
    body: {
      en: `A meyhane is less a restaurant than a way of spending an evening. The plates are small so that the conversation can be long.

## The order of things

1. **Melon and white cheese** arrive first.
2. **Cold meze** come on a tray. Four are plenty for two people.
3. **Hot starters** follow: calamari, or prawns in butter.
4. **Fish** is last, and entirely optional.

## About the rakı

Pour the [rakı](https://en.wikipedia.org/wiki/Rak%C4%B1), then the water, and only then add ice. Touch glasses low, say *şerefe*, and sip. If you don’t drink, ask for şalgam and nobody will think twice.

## Where to begin

- **Avlu Meyhanesi** for wild greens under the lemon trees
- **Çilingir Sofrası** for the sea, and a table after midnight`,
      tr: `Meyhaneye karın doyurmaya değil, muhabbete gidilir. Tabakların küçük olması bundandır.

## Her şeyin bir sırası var

1. Önce **kavunla beyaz peynir** gelir.
2. **Soğuk mezeler** tepsiden seçilir; iki kişiye dört çeşit yeter.
3. Ardından **ara sıcaklar**: kalamar ya da tereyağında karides.
4. **Balık** en sona kalır, o da yer kaldıysa.

## Rakıya gelince

Önce [rakı](https://tr.wikipedia.org/wiki/Rak%C4%B1), sonra su, en son buz. Kadeh alttan tokuşturulur, *şerefe* denir, yudum yudum içilir. İçmeyen şalgamını söyler, sofradaki yeri değişmez.

## Nereden başlamalı?

- Limon ağaçlarının altında Ege otları için **Avlu Meyhanesi**
- Deniz kenarında, gece yarısından sonra da süren bir sofra için **Çilingir Sofrası**`,
    },
    photoNames: ["meze-and-raki", "taverna-courtyard", "seafood-table"],
  },
  {
    title: { en: "The Makers of the Old Bazaar", tr: "Eski Çarşı’nın Ustaları" },
    summary: {
      en: "An hour’s wander between a sandal maker, a kiln and a very good coffee.",
      tr: "Sandaletçiden çini fırınına, oradan kumda kahveye bir saatlik gezinti.",
    },
    body: {
      en: `Before the yachts came the sponge divers, and the bazaar grew up to keep them in shoes and soap. Several of its doors still open on to workshops.

## Three doors to try

- **Sandaletçi Nuri** keeps every customer’s outline, in ledgers that go back fifty years.
- **Sır Seramik** opens its kiln at about eleven. The colours follow [İznik pottery](https://en.wikipedia.org/wiki/Iznik_pottery).
- **İlmek** will unroll kilims for as long as you keep asking questions.

## When to go

Mornings are cool and quiet, and the makers have time to talk. Nuri closes for lunch and on Sundays.

End at **Telve**, and say how you take your coffee as you order: *sade* is plain, *orta* medium and *şekerli* sweet.`,
      tr: `Yatlardan önce buralarda süngerciler vardı; çarşı da onların ayakkabısını, sabununu yetiştirmek için kuruldu. Kapıların birkaçı bugün de atölyeye açılıyor.

## Çalınacak üç kapı

- **Sandaletçi Nuri**, elli yıldır her müşterisinin ayak kalıbını defterinde saklıyor.
- **Sır Seramik** fırınını on bire doğru açıyor. Renkler [İznik çinisinden](https://tr.wikipedia.org/wiki/%C4%B0znik_%C3%A7inisi) miras.
- **İlmek**’te siz sordukça yeni bir kilim seriliyor.

## Ne zaman gitmeli?

Sabahları çarşı serin ve tenha olur, ustaların sohbete vakti vardır. Nuri Usta öğle arasında ve pazar günleri dükkânı kapatır.

Yorgunluk kahvesi **Telve**’de içilir. Ne de olsa *bir fincan kahvenin kırk yıl hatırı var*.`,
    },
    photoNames: ["sandal-workshop", "ceramics-shop", "kilim-shop", "turkish-coffee"],
    lat: 37.103991,
    lon: 27.282178,
  },
];
