import { Controller, Get, Req, Res } from "@nestjs/common";
import { ApiExcludeController } from "@nestjs/swagger";
import type { FastifyReply, FastifyRequest } from "fastify";
import { Public } from "../access/access.decorators.js";
import { getRequestLocale } from "../common/locale.js";
import { renderMail } from "../mail/mail-content.js";
import { convertMailLinkToDeepLink } from "./app-links.js";

const PAGE_TEXTS = {
  en: {
    heading: "Continue in the app",
    paragraph: "If Meltem doesn’t open by itself, tap the button below.",
    button: "Open Meltem",
    footnote: "Reading this on a computer? Open the email on the phone that has the Meltem app.",
  },
  tr: {
    heading: "Uygulamada devam edin",
    paragraph: "Meltem kendiliğinden açılmazsa aşağıdaki düğmeye dokunun.",
    button: "Meltem’i aç",
    footnote: "Bilgisayarda mısınız? E-postayı Meltem uygulamasının yüklü olduğu telefonda açın.",
  },
};

/** The page behind the button of a mail. It has the mail's layout. */
@Controller("open")
@ApiExcludeController()
@Public()
export class OpenAppController {
  @Get("*")
  getOpenAppPage(
    @Req() request: FastifyRequest,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): string {
    const locale = getRequestLocale(request);
    const texts = PAGE_TEXTS[locale];
    const deepLink = convertMailLinkToDeepLink(request.url);
    reply
      .type("text/html; charset=utf-8")
      .headers({ refresh: `0; url=${deepLink}`, vary: "Accept-Language" });
    return renderMail({
      locale,
      subject: texts.heading,
      heading: texts.heading,
      paragraphs: [texts.paragraph],
      button: { label: texts.button, url: deepLink },
      footnotes: [texts.footnote],
    }).html;
  }
}
