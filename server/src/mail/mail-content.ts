import { readFileSync } from "node:fs";
import Handlebars from "handlebars";
import { resolveServerPath } from "../config/server-path.js";
import type { Locale, LocalizedText } from "../database/schema/columns.js";

/** The app's status colours. */
const TONE_COLORS = {
  info: { text: "#111418", background: "#E6F0FC" },
  success: { text: "#14763F", background: "#E4F5EA" },
  warning: { text: "#8F5300", background: "#FFF1D9" },
  danger: { text: "#C62828", background: "#FDEBEB" },
};

export type MailTone = keyof typeof TONE_COLORS;

export interface MailFact {
  label: string;
  value: string;
}

/** Every value is plain text: the layout escapes it. The parts appear in this order. */
export interface MailContent {
  locale: Locale;
  subject: string;
  heading: string;
  /** Colours the heading. The default is `info`. */
  tone?: MailTone;
  paragraphs: string[];
  /** Shown large: a sign-in code or a booking code. */
  code?: MailFact;
  facts?: MailFact[];
  button?: { label: string; url: string };
  footnotes?: string[];
}

const FOOTER: LocalizedText = {
  en: "Meltem · The official guide to the waterfront",
  tr: "Meltem · Marinanın resmî rehberi",
};

const handlebars = Handlebars.create();
// Several mail clients ignore `white-space`, so line breaks become elements.
handlebars.registerHelper("splitLines", (text: string) => text.split(/\r\n|\r|\n/));

const renderHtml = handlebars.compile(readTemplate("layout.html.hbs"));
const renderText = handlebars.compile(readTemplate("layout.txt.hbs"), { noEscape: true });

export function renderMail(content: MailContent): { html: string; text: string } {
  const context = {
    ...content,
    headingColors: TONE_COLORS[content.tone ?? "info"],
    footer: FOOTER[content.locale],
  };
  return { html: renderHtml(context), text: renderText(context) };
}

function readTemplate(fileName: string): string {
  return readFileSync(resolveServerPath(`assets/mail/${fileName}`), "utf8");
}
