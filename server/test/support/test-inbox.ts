import { once } from "node:events";
import { type ParsedMail, simpleParser } from "mailparser";
import { SMTPServer, type SMTPServerSession } from "smtp-server";
import { afterAll, beforeAll, beforeEach } from "vitest";
import { z } from "zod";

export interface ReceivedMail {
  recipients: string[];
  replyTo: string | undefined;
  subject: string;
  text: string;
  html: string;
  /** The iCalendar attachment, with its folded lines joined. */
  calendar: string | undefined;
}

/** An SMTP server on a free loopback port. It keeps its port and its mail across a restart. */
export class TestInbox {
  messages: ReceivedMail[] = [];
  /** While set, the response to every recipient, such as `{ code: 550, text: "5.1.1 Unknown" }`. */
  refusal: { code: number; text: string } | undefined;
  private port = 0;
  private smtpServer: SMTPServer | undefined;

  get url() {
    return `smtp://127.0.0.1:${this.port}`;
  }

  listMessages(recipient: string) {
    return this.messages.filter(message => message.recipients.includes(recipient));
  }

  getLastMessage(recipient: string) {
    const message = this.listMessages(recipient).at(-1);
    if (!message) {
      throw new Error(`The inbox has no message for ${recipient}`);
    }
    return message;
  }

  async start() {
    if (this.smtpServer) {
      return;
    }
    this.smtpServer = this.createSmtpServer();
    // A killed sender resets its connection, and an `error` event without a listener throws.
    this.smtpServer.on("error", () => undefined);
    const listener = this.smtpServer.listen(this.port, "127.0.0.1");
    await once(listener, "listening");
    this.port = z.object({ port: z.number() }).parse(listener.address()).port;
  }

  async stop() {
    const { smtpServer } = this;
    this.smtpServer = undefined;
    if (smtpServer) {
      await new Promise<void>(resolve => smtpServer.close(() => resolve()));
    }
  }

  private createSmtpServer() {
    return new SMTPServer({
      disabledCommands: ["AUTH", "STARTTLS"],
      disableReverseLookup: true,
      // In milliseconds. `close` would otherwise wait for the mailer's pooled connections.
      closeTimeout: 1,
      onRcptTo: ({ address }, _session, callback) => {
        if (!this.refusal) {
          return callback();
        }
        const error = new Error(`${this.refusal.text} <${address}>`);
        callback(Object.assign(error, { responseCode: this.refusal.code }));
      },
      // The stream fails if the sender disconnects in the middle of a message.
      onData: (stream, session, callback) => {
        simpleParser(stream, (error, mail) => {
          if (!error) {
            this.storeMessage(mail, session);
          }
          callback(error);
        });
      },
    });
  }

  private storeMessage(mail: ParsedMail, session: SMTPServerSession) {
    const calendar = mail.attachments.find(({ filename }) => filename?.endsWith(".ics"));
    this.messages.push({
      recipients: session.envelope.rcptTo.map(({ address }) => address),
      replyTo: mail.replyTo?.text,
      subject: mail.subject ?? "",
      text: mail.text ?? "",
      html: mail.html || "",
      calendar: calendar?.content.toString().replaceAll("\r\n ", ""),
    });
  }
}

/**
 * Call before `setUpTestServer(() => ({ smtpUrl: inbox.url }))`. Each test starts with the inbox
 * running and empty.
 */
export function setUpTestInbox() {
  const inbox = new TestInbox();
  beforeAll(() => inbox.start());
  beforeEach(async () => {
    inbox.messages = [];
    inbox.refusal = undefined;
    await inbox.start();
  });
  afterAll(() => inbox.stop());
  return inbox;
}
