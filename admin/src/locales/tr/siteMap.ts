import type { siteMap as en } from "../en/siteMap";

export const siteMap: typeof en = {
  description: "Uygulamadaki harita ve yol tariflerinin izlediği yollar.",
  upload: "Harita yükle",
  empty: {
    title: "Henüz harita yok",
    description:
      "Alanın yollarını, asansörlerini ve binalarını içeren bir GeoJSON dosyası yükleyin. Uygulanmadan önce önizlemesini görürsünüz.",
  },
  mapLabel: "Alanın haritası ve kapalı yerler",
  mapHint: "Seçmek için yola veya asansöre tıklayın",
  allLevels: "Tüm katlar",
  edgeKinds: {
    path: "Yaya yolu",
    road: "Araç yolu",
    stairs: "Merdiven",
    ramp: "Rampa",
    lift: "Asansör",
  },
  statuses: { selected: "Seçili", closed: "Kapalı", planned: "Planlandı" },
  selection: {
    title: "Asansör veya yol kapat",
    description: "Haritadan seçin veya adıyla arayın.",
    search: "Asansör veya yol ara",
    length: "{{meters, number}} m seçildi",
    clear: "Seçimi temizle",
    tooLarge: "Seçim tek seferde kapatılamayacak kadar büyük. Daha küçük bölümler hâlinde kapatın.",
    review: "Kapatmayı gözden geçir",
  },
  close: {
    title: "Kapatılacak: {{name}}",
    startsAt: { date: "Başlangıç", time: "Başlangıç saati", placeholder: "Şimdi" },
    endsAt: { date: "Bitiş", time: "Bitiş saati", placeholder: "Yeniden açılana kadar" },
    invalidPeriod: "Saatleri 09:30 gibi yazın. Bitiş, başlangıçtan sonra ve gelecekte olmalı.",
    reason: "Neden",
    reasonHint: "İsteğe bağlı. Ziyaretçilere gösterilir.",
    confirm: "Kapatmayı onayla",
    success: "Kapatma kaydedildi",
  },
  impact: {
    title_one: "{{count}} yer basamaksız erişimini kaybeder",
    title_other: "{{count}} yer basamaksız erişimini kaybeder",
    description: "Tekerlekli sandalye veya bebek arabasıyla şuralara ulaşılamaz:",
    noneTitle: "Basamaksız erişim etkilenmiyor",
    noneDescription: "Basamaksız ulaşılabilen tüm mekân ve hizmetlere yine ulaşılabilir.",
  },
  closures: {
    title: "Kapatmalar",
    none: "Tüm asansörler ve yollar açık.",
    noEnd: "yeniden açılana kadar",
  },
  end: {
    closed: { action: "Yeniden aç", title: "{{name}} yeniden açılsın mı?" },
    planned: {
      action: "Kapatmayı kaldır",
      title: "{{name}} için planlanan kapatma kaldırılsın mı?",
    },
    description: "Başka bir kapatma yoksa uygulamanın yol tarifleri ziyaretçileri buradan geçirir.",
    success: "Kapatma kaldırıldı",
  },
  import: {
    title: "Önizleme: {{name}}",
    mapLabel: "Yüklenen harita",
    consequence: "Onayladığınızda uygulamadaki haritanın tamamı değişir.",
    unchanged: "Hiçbir şey değişmedi.",
    apply: "Haritayı uygula",
    success: "Yeni harita yayında",
    feature: "{{number}}. öğe",
    refused: "Bu dosya kullanılamıyor",
    reasons: {
      file_too_large:
        "Dosya 20 MB sınırını aşıyor. Yalnızca alanı ve yakın çevresini dışa aktarın.",
      invalid_encoding:
        "Dosya UTF-8 metni değil. UTF-8 kodlamasıyla GeoJSON olarak yeniden dışa aktarın.",
      invalid_json: "Dosya geçerli bir JSON değil veya eksik. GeoJSON olarak yeniden dışa aktarın.",
      not_feature_collection:
        "Dosya bir GeoJSON FeatureCollection değil. Ham OSM verisi yerine GeoJSON dışa aktarın.",
      unsupported_crs:
        "Dosya başka bir koordinat sistemi kullanıyor. WGS 84 (EPSG:4326) ile dışa aktarın.",
      invalid_feature:
        "Geometrisi veya özellikleri geçerli GeoJSON değil. Konumlar derece cinsinden boylam ve enlem olmalı.",
      invalid_level:
        "Kat (level) değeri -99 ile 99 arasında tam sayılardan oluşmalı; örneğin 1, 0;1 veya 0-2.",
      text_too_long: "Adı veya yönergesi 255 karakterden uzun. Lütfen kısaltın.",
      too_many_positions:
        "Yollarda çok fazla nokta var. Çizgileri sadeleştirin veya daha küçük bir alanı dışa aktarın.",
      no_paths:
        "Dosyada yaya yolu yok. Yolları highway özelliği olan çizgilerle çizin; örneğin highway=footway.",
    },
  },
  report: {
    counts: {
      nodeCount: "Yol noktası",
      edgeCount: "Yol parçası",
      areaCount: "Alan",
      attachedPoiCount: "Yola bağlanan işaret",
      retainedClosureCount: "Korunan kapatma",
    },
    noWarnings: "Bu haritada bir sorun bulunmadı.",
    removed: {
      title: "Kaldırılacak kapatmalar ({{total, number}})",
      description:
        "Bu yollar yeni haritada yok. Hâlâ kapalıysa yeniden çizilen yolları sonradan kapatın.",
    },
    shortened: {
      title: "Kısalacak kapatmalar ({{total, number}})",
      description: "Bir bölümleri yeni haritada yok. Uyguladıktan sonra kontrol edin.",
    },
    distant: {
      title: "Yollara uzak olanlar ({{total, number}})",
      description: "Girişe bir yol çizin veya işareti taşıyın.",
    },
    distance: "{{name}}: {{meters, number}} m",
    noPathOnLevel: "{{name}}: bulunduğu katta yol yok",
    notStepFree: {
      title: "Basamaksız yolu olmayanlar ({{total, number}})",
      description: "Tek yol gerçekten merdiven değilse eksik bir bağlantı olup olmadığına bakın.",
    },
    skipped: {
      title: "Atlanan öğeler ({{total, number}})",
      description: "Bunlar haritaya alınmaz. En fazla 50 tanesi, dosyadaki sırasıyla listelenir.",
    },
    skipReasons: {
      unconnected_lift: "asansör en az iki yola bağlı değil",
      barrier_off_path: "engel bir yolun üzerinde değil",
      not_walkable: "yayalara kapalı",
      unsupported: "yol, asansör, engel veya alan değil",
    },
  },
};
