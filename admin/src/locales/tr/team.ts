import type { team as en } from "../en/team";

export const team: typeof en = {
  description: "Paneli kimlerin, hangi mekânlar için kullanabileceğini yönetin.",
  search: "Ad veya e-posta ile arayın",
  noMatches: "Ekipte bu ada veya adrese sahip kimse yok.",
  member: "Üye",
  name: "Ad soyad",
  ownName: "{{name}} (siz)",
  role: "Rol",
  venues: "Mekânlar",
  venuesHint: "Yalnızca bu mekânları ve misafirlerini görür.",
  noVenues: "Mekân atanmadı",
  moreVenues: "{{names}} ve {{count}} mekân daha",
  archivedVenue: "{{name}} (arşivde)",
  roleDescriptions: {
    door: "Kendi mekânlarında misafir girişi yapar.",
    manager: "Kendi mekânlarının rezervasyonlarını, müsaitliğini ve içeriğini yönetir.",
    administrator: "Ekip yönetimi dahil her işlemi yapabilir.",
  },
  invite: {
    title: "Üye davet et",
    language: "Davet dili",
    submit: "Daveti gönder",
    success: "Üye eklendi. Davet e-postası gönderiliyor.",
  },
  edit: {
    title: "Düzenle: {{name}}",
    signsInAs: "Giriş adresi: {{email}}",
    ownRoleWarning: "Kaydettiğiniz anda bu sayfaya erişiminiz kapanır.",
  },
  remove: {
    label: "Ekipten çıkar: {{name}}",
    title: "{{name}} ekipten çıkarılsın mı?",
    description:
      "Tüm oturumları hemen kapanır. Geçmiş işlemleri işlem kaydında kalır; daha sonra yeniden davet edebilirsiniz.",
    ownDescription:
      "Bu sizin hesabınız. Oturumunuz hemen kapanır ve sizi yalnızca başka bir yönetici yeniden davet edebilir.",
    confirm: "Ekipten çıkar",
    success: "{{name}} ekipten çıkarıldı.",
  },
};
