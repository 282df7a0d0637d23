import { inspect } from "node:util";
import { ConfigService } from "@nestjs/config";
import { createTransport } from "nodemailer";
import { describe, expect, it, onTestFinished } from "vitest";
import { type Mail, Mailer } from "../../src/mail/mailer.js";
import { createTransportOptions } from "../../src/mail/transport-options.js";
import { setUpTestInbox } from "../support/test-inbox.js";

const inbox = setUpTestInbox();

const MAIL: Mail = {
  to: "deniz@example.com",
  locale: "en",
  subject: "Your table",
  heading: "See you soon",
  paragraphs: ["Your table is ready."],
};

function createMailer() {
  const mailer = new Mailer(
    new ConfigService({ smtpUrl: inbox.url, mailFrom: "bookings@meltem.example" }),
  );
  onTestFinished(() => mailer.onApplicationShutdown());
  return mailer;
}

describe("Mailer", () => {
  it.each(["html", "text"] as const)(
    "puts every part of the content in the %s body",
    async body => {
      await createMailer().sendMail({
        ...MAIL,
        code: { label: "Booking code", value: "K7M2P9QX" },
        facts: [{ label: "Venue", value: "İskele Balık" }],
        button: { label: "View booking", url: "https://meltem.example/open" },
        footnotes: ["Pay at the venue."],
      });

      expect(inbox.getLastMessage(MAIL.to)[body]).toMatch(
        /See you soon.*is ready.*K7M2P9QX.*İskele Balık.*meltem\.example\/open.*Pay at the venue/s,
      );
    },
  );

  it("escapes markup and keeps line breaks in the HTML body", async () => {
    await createMailer().sendMail({ ...MAIL, paragraphs: ["<b>Fish</b> &\n{{heading}}"] });

    expect(inbox.getLastMessage(MAIL.to).html).toContain(
      "&lt;b&gt;Fish&lt;/b&gt; &amp;<br>{{heading}}",
    );
  });

  it("does not escape the text body", async () => {
    await createMailer().sendMail({ ...MAIL, paragraphs: ["Fish & chips <3"] });

    expect(inbox.getLastMessage(MAIL.to).text).toContain("Fish & chips <3");
  });

  it("does not let a line break in the subject start another header", async () => {
    await createMailer().sendMail({ ...MAIL, subject: "Hello\r\nReply-To: other@example.com" });

    expect(inbox.getLastMessage(MAIL.to).replyTo).toBeUndefined();
  });

  it("omits the recipient from a delivery error", async () => {
    inbox.refusal = { code: 550, text: "5.1.1 Unknown user" };

    const error = await createMailer()
      .sendMail(MAIL)
      .catch(reason => reason);

    expect(error.message).toContain("550");
    expect(inspect(error)).not.toContain(MAIL.to);
  });

  it.each([
    { code: 550, text: "5.1.1 Unknown user", isRecipientRefused: true },
    { code: 450, text: "4.2.0 Greylisted", isRecipientRefused: false },
    { code: 554, text: "5.7.1 Relay access denied", isRecipientRefused: false },
  ])("sets isRecipientRefused to $isRecipientRefused for $code $text", async response => {
    inbox.refusal = response;

    await expect(createMailer().sendMail(MAIL)).rejects.toMatchObject({
      isRecipientRefused: response.isRecipientRefused,
    });
  });

  it("sends again after the SMTP server restarts", async () => {
    const mailer = createMailer();
    await mailer.sendMail(MAIL);
    await inbox.stop();
    await expect(mailer.sendMail(MAIL)).rejects.toThrow("SMTP_URL");
    await inbox.start();

    await mailer.sendMail(MAIL);

    expect(inbox.messages).toHaveLength(2);
  });
});

describe("createTransportOptions", () => {
  it("for a remote host, refuses a server that offers no TLS", async () => {
    const remoteOptions = createTransportOptions("smtp://mail.example.com");
    const transporter = createTransport({ ...remoteOptions, url: inbox.url });
    onTestFinished(() => transporter.close());

    await expect(transporter.sendMail({ to: MAIL.to })).rejects.toMatchObject({ code: "ETLS" });
  });

  it.each([
    ["smtp://mail.example.com:587", true],
    ["smtp://localhost:1025", false],
    ["smtp://127.0.0.1:1025", false],
  ])("for %s sets requireTLS to %s", (smtpUrl, expected) => {
    expect(createTransportOptions(smtpUrl).requireTLS).toBe(expected);
  });
});
