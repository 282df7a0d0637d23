import type { errors as en } from "../en/errors";

export const errors: typeof en = {
  loadFailed: "Bilgiler yüklenemedi",
  refreshFailed: "Bilgiler güncel olmayabilir",
  unreachable: "Sunucuya ulaşılamadı. Bağlantınızı kontrol edip yeniden deneyin.",
  unexpected: "Bir sorun oluştu. Lütfen yeniden deneyin.",
  retryAfter_one: "Çok fazla istek gönderildi. {{count}} dakika sonra yeniden deneyin.",
  retryAfter_other: "Çok fazla istek gönderildi. {{count}} dakika sonra yeniden deneyin.",
  minimumCapacity: "{{date}} için kapasite, ayrılmış olan {{bookedCount}} yerin altına inemez.",
  codes: {
    invalid_request: "Bazı bilgiler eksik veya geçersiz. Kontrol edip yeniden deneyin.",
    unauthenticated:
      "Oturumunuz sona erdiği için değişiklik yapılmadı. Giriş yaptıktan sonra yeniden deneyin.",
    forbidden: "Bunun için yetkiniz yok. Bir yöneticiye başvurun.",
    not_found: "Kayıt bulunamadı. Başka biri kaldırmış olabilir.",
    capacity_unavailable: "Yeterli yer kalmadı. Başka bir zaman seçin veya kapasiteyi artırın.",
    stale_version:
      "Bu kaydı sizden önce başka biri değiştirdi. Son hâlini inceleyip yeniden deneyin.",
    payload_too_large:
      "İçerik yüklenemeyecek kadar büyük. Daha küçük bir dosya seçin veya metni kısaltın.",
    rate_limited: "Çok fazla istek gönderildi. Biraz bekleyip yeniden deneyin.",
    internal_error: "Sunucuda bir sorun oluştu. Lütfen yeniden deneyin.",
    service_unavailable: "Hizmet şu anda kullanılamıyor. Birazdan yeniden deneyin.",
    sign_in_code_incorrect: "Kod hatalı. En son e-postayı kontrol edip yeniden deneyin.",
    sign_in_code_expired: "Kodun süresi doldu veya çok fazla deneme yapıldı. Yeni bir kod isteyin.",
    account_has_future_bookings:
      "Bu hesabın yaklaşan rezervasyonları var. Önce bunları iptal edin.",
    idempotency_key_reused:
      "Bu rezervasyon farklı bilgilerle zaten gönderilmiş. Yeniden girmeden önce listeyi kontrol edin.",
    name_required: "Misafirin adını girin.",
    booking_limit_reached: "Bu misafir, yaklaşan rezervasyon sınırına ulaştı.",
    not_bookable: "Bu seçenek rezervasyona açık değil.",
    booking_window_closed: "Bu saat için rezervasyon süresi geçti. Daha ileri bir saat seçin.",
    invalid_stay_dates:
      "Tarihleri kontrol edin: konaklama çok kısa, çok uzun, geçmişte veya çok ileri bir tarihte.",
    too_many_guests: "Misafir sayısı bu rezervasyonun sınırını aşıyor.",
    price_changed: "Fiyat değişti. Yeni toplamı kontrol edip yeniden deneyin.",
    children_only: "Bu etkinlik yalnızca çocuklar içindir; tüm katılımcılar çocuk olmalıdır.",
    child_ages_required: "Her çocuğun yaşını girin.",
    child_age_out_of_range: "Çocuklardan birinin yaşı bu etkinliğin yaş aralığının dışında.",
    change_deadline_passed: "Bu rezervasyon için değişiklik süresi geçti.",
    invalid_status_transition:
      "Kaydın şu anki durumu bu işleme uygun değil. Az önce başka biri değiştirmiş olabilir.",
    plan_overlap: "Bu, misafirin gün planındaki başka bir öğeyle çakışıyor.",
    waitlist_limit_reached: "Bu misafir, bekleme listesi sınırına ulaştı.",
    capacity_below_booked: "Kapasite, mevcut rezervasyonların altına inemez.",
    no_future_dates:
      "Seçilen tarihlerin hiçbiri gelecekte değil. Tarihleri ve günleri kontrol edin.",
    too_many_sessions:
      "Tek seferde bu kadar seans oluşturulamaz. Daha kısa bir dönem veya daha az saat seçin.",
    export_too_large:
      "Tek seferde bu kadar rezervasyon dışa aktarılamaz. Daha kısa bir dönem seçin.",
    has_bookings: "Rezervasyonları olduğu için bu kayıt silinemez veya bu şekilde değiştirilemez.",
    in_use: "Bu kayıt başka içeriklerde kullanılıyor. Önce oradan kaldırın.",
    already_exists: "Bu kayıt zaten eklenmiş.",
    last_administrator: "Ekipte en az bir yönetici olmalıdır. Önce başka birini yönetici yapın.",
    invalid_image: "Görsel okunamadı. JPEG, PNG veya WebP dosyası kullanın.",
    invalid_site_map:
      "Bu dosya harita olarak kullanılamadı. Yaya yollarını içeren bir GeoJSON dosyası olmalıdır.",
  },
};
