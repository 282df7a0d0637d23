import { readFileSync } from "node:fs";
import type { FastifyRequest } from "fastify";
import Handlebars from "handlebars";
import { z } from "zod";
import { getRequestLocale } from "../common/locale.js";
import { resolveServerPath } from "../config/server-path.js";
import type { Locale } from "../database/schema/columns.js";
import { type AuthorizeQuery, SIGN_IN_CODE_LENGTH } from "./auth.schemas.js";
import { SIGN_IN_PAGE_TEXT } from "./sign-in-page-text.js";

export const SIGN_IN_PAGE_HEADERS = {
  "content-type": "text/html; charset=utf-8",
  "cache-control": "no-store",
  // Helmet's default, same-origin, would detach a popup from the window that waits for its result.
  "cross-origin-opener-policy": "unsafe-none",
};

const uiLocalesQuerySchema = z.object({ ui_locales: z.string() }).catch({ ui_locales: "" });

const renderTemplate = Handlebars.compile(
  readFileSync(resolveServerPath("assets/sign-in/page.html.hbs"), "utf8"),
);

/** Without `authorization`, the page says that the sign-in link is invalid. */
export function renderSignInPage(request: FastifyRequest, authorization?: AuthorizeQuery): string {
  const locale = getPageLocale(request);
  const text = SIGN_IN_PAGE_TEXT[locale];
  const scriptSettings =
    authorization &&
    JSON.stringify({
      redirectUri: authorization.redirect_uri,
      codeChallenge: authorization.code_challenge,
      state: authorization.state,
      loginHint: authorization.login_hint,
      codeLength: SIGN_IN_CODE_LENGTH,
      messages: text.messages,
    });
  return renderTemplate({ locale, text, scriptSettings });
}

/** The first supported language in `ui_locales`; otherwise `Accept-Language` decides. */
function getPageLocale(request: FastifyRequest): Locale {
  const languageTags = uiLocalesQuerySchema.parse(request.query).ui_locales.split(" ");
  const locale = languageTags
    .map(languageTag => languageTag.toLowerCase().split("-")[0])
    .find(language => language === "en" || language === "tr");
  return locale ?? getRequestLocale(request);
}
