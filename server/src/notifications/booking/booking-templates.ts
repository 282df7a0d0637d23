import type { LocalizedText } from "../../database/schema/columns.js";
import type { NotificationType } from "../../database/schema/notifications.js";
import type { MailTone } from "../../mail/mail-content.js";

export interface BookingTemplate {
  type: NotificationType;
  tone: MailTone;
  title: LocalizedText;
  paragraph: LocalizedText;
}

export const BOOKING_TEMPLATES = {
  received: {
    type: "bookingReceived",
    tone: "warning",
    title: { en: "We have your request", tr: "Talebinizi aldık" },
    paragraph: {
      en: "Your room is held while the hotel reviews your request. We’ll let you know as soon as it answers.",
      tr: "Otel, talebinizi incelerken odanız sizin için tutuluyor. Yanıt gelir gelmez size haber vereceğiz.",
    },
  },
  confirmed: {
    type: "bookingConfirmed",
    tone: "success",
    title: { en: "Your booking is confirmed", tr: "Rezervasyonunuz onaylandı" },
    paragraph: {
      en: "We look forward to seeing you. When you arrive, show this code or the QR code in the app.",
      tr: "Sizi ağırlamayı dört gözle bekliyoruz. Geldiğinizde bu kodu ya da uygulamadaki QR kodu göstermeniz yeterli.",
    },
  },
  declined: {
    type: "bookingDeclined",
    tone: "danger",
    title: { en: "Your request was declined", tr: "Talebiniz onaylanmadı" },
    paragraph: {
      en: "We’re sorry, the hotel can’t accept this booking. You can look for other rooms and dates in the app.",
      tr: "Üzgünüz, otel bu rezervasyonu kabul edemiyor. Uygulamadan başka oda ve tarihlere bakabilirsiniz.",
    },
  },
  expired: {
    type: "bookingDeclined",
    tone: "danger",
    title: { en: "Your request has expired", tr: "Talebinizin süresi doldu" },
    paragraph: {
      en: "We’re sorry, the hotel didn’t answer in time, so this room has not been booked.",
      tr: "Üzgünüz, otel zamanında yanıt vermediği için bu rezervasyon gerçekleşmedi.",
    },
  },
  changedByVisitor: {
    type: "bookingChanged",
    tone: "info",
    title: { en: "Your booking is updated", tr: "Rezervasyonunuz güncellendi" },
    paragraph: {
      en: "We’ve saved your changes. Your booking code stays the same.",
      tr: "Değişikliklerinizi kaydettik. Rezervasyon kodunuz değişmedi.",
    },
  },
  changedByStaff: {
    type: "bookingChanged",
    tone: "info",
    title: { en: "The venue changed your booking", tr: "Mekân rezervasyonunuzu değiştirdi" },
    paragraph: {
      en: "Please check the new details below, and call the venue if they don’t suit you. Your booking code stays the same.",
      tr: "Lütfen aşağıdaki yeni bilgileri kontrol edin; size uymuyorsa mekânı arayın. Rezervasyon kodunuz değişmedi.",
    },
  },
  cancelledByVisitor: {
    type: "bookingCancelled",
    tone: "danger",
    title: { en: "Your booking is cancelled", tr: "Rezervasyonunuz iptal edildi" },
    paragraph: {
      en: "We’ve cancelled this booking as you asked. We hope to see you another time.",
      tr: "Bu rezervasyonu isteğiniz üzerine iptal ettik. Sizi başka bir zaman ağırlamayı umuyoruz.",
    },
  },
  cancelledByStaff: {
    type: "bookingCancelled",
    tone: "danger",
    title: { en: "The venue cancelled your booking", tr: "Mekân rezervasyonunuzu iptal etti" },
    paragraph: {
      en: "This booking is no longer valid. If you weren’t expecting this, please call the venue.",
      tr: "Bu rezervasyon artık geçerli değil. Bu iptali beklemiyorsanız lütfen mekânı arayın.",
    },
  },
  sessionCancelled: {
    type: "bookingCancelled",
    tone: "danger",
    title: { en: "Your session is cancelled", tr: "Seansınız iptal edildi" },
    paragraph: {
      en: "We’re sorry, this session won’t go ahead, so your booking has been cancelled. You can look for other dates in the app.",
      tr: "Üzgünüz, bu seans yapılamayacağı için rezervasyonunuz iptal edildi. Uygulamadan başka tarihlere bakabilirsiniz.",
    },
  },
  sailingCancelled: {
    type: "bookingCancelled",
    tone: "danger",
    title: { en: "Your sailing is cancelled", tr: "Seferiniz iptal edildi" },
    paragraph: {
      en: "We’re sorry, this boat won’t sail, so your booking has been cancelled. You can look for other departures in the app.",
      tr: "Üzgünüz, bu sefer yapılamayacağı için rezervasyonunuz iptal edildi. Uygulamadan başka seferlere bakabilirsiniz.",
    },
  },
  markedNoShow: {
    type: "bookingNoShow",
    tone: "warning",
    title: { en: "We missed you", tr: "Sizi aramızda göremedik" },
    paragraph: {
      en: "The venue has recorded that you didn’t come for this booking. If that’s a mistake, please call them.",
      tr: "Mekân, bu rezervasyona gelmediğinizi bildirdi. Bir yanlışlık varsa lütfen mekânı arayın.",
    },
  },
  changeRequested: {
    type: "changeRequested",
    tone: "warning",
    title: { en: "We have your change request", tr: "Değişiklik talebinizi aldık" },
    paragraph: {
      en: "We’ve passed your request to the hotel. Until it answers, your stay remains confirmed as it is.",
      tr: "Talebinizi otele ilettik. Otel yanıt verene kadar mevcut rezervasyonunuz aynen geçerlidir.",
    },
  },
  changeWithdrawn: {
    type: "changeWithdrawn",
    tone: "info",
    title: { en: "Your change request is withdrawn", tr: "Değişiklik talebiniz geri çekildi" },
    paragraph: {
      en: "Your stay remains confirmed, with the details below.",
      tr: "Rezervasyonunuz aşağıdaki bilgilerle geçerliliğini koruyor.",
    },
  },
  changeAccepted: {
    type: "changeAccepted",
    tone: "success",
    title: { en: "Your change is confirmed", tr: "Değişiklik talebiniz onaylandı" },
    paragraph: {
      en: "The hotel has accepted your change. Here are the new details of your stay.",
      tr: "Otel, değişikliği kabul etti. Konaklamanızın yeni bilgileri aşağıda.",
    },
  },
  changeDeclined: {
    type: "changeDeclined",
    tone: "warning",
    title: { en: "Your change was declined", tr: "Değişiklik talebiniz onaylanmadı" },
    paragraph: {
      en: "We’re sorry, the hotel can’t make this change. Your original stay remains confirmed.",
      tr: "Üzgünüz, otel bu değişikliği yapamıyor. Mevcut rezervasyonunuz geçerliliğini koruyor.",
    },
  },
  changeExpired: {
    type: "changeDeclined",
    tone: "warning",
    title: { en: "Your change request has expired", tr: "Değişiklik talebinizin süresi doldu" },
    paragraph: {
      en: "We’re sorry, the hotel didn’t answer in time. Your original stay is unchanged.",
      tr: "Üzgünüz, otel zamanında yanıt vermedi. Mevcut rezervasyonunuzda bir değişiklik olmadı.",
    },
  },
} satisfies Record<string, BookingTemplate>;
