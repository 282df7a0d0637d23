import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { text as readText } from "node:stream/consumers";
import { expect } from "@playwright/test";
import getPort from "get-port";
import { MailDev, type Servers } from "maildev";
import { getFirstItem } from "./getFirstItem";

const SIGN_IN_CODE_PATTERN = /\b\d{6}\b/;

export interface MailMessage {
  subject: string;
  text: string;
  html: string;
  attachments: { filename: string; content: string }[];
}

export interface MailInbox {
  smtpUrl: string;
  /** Waits for the oldest matching message, and removes it from the inbox. */
  receiveMessage(address: string, subjectPattern: RegExp): Promise<MailMessage>;
  receiveSignInCode(address: string): Promise<string>;
  stop(): Promise<void>;
}

export async function startMailInbox(host: string): Promise<MailInbox> {
  const port = await getPort({ host });
  const mailDirectory = await mkdtemp(path.join(tmpdir(), "meltem-mail-"));
  const mailDev = new MailDev({
    ip: host,
    smtp: port,
    mailDirectory,
    disableWeb: true,
    silent: true,
  });
  const { smtp } = await mailDev.start();

  return {
    smtpUrl: `smtp://${host}:${port}`,
    receiveMessage: (address, subjectPattern) => receiveMessage(smtp, address, subjectPattern),
    async receiveSignInCode(address) {
      const { subject } = await receiveMessage(smtp, address, SIGN_IN_CODE_PATTERN);
      return getFirstItem(subject.match(SIGN_IN_CODE_PATTERN) ?? []);
    },
    async stop() {
      await mailDev.stop();
      await rm(mailDirectory, { recursive: true });
    },
  };
}

async function receiveMessage(
  smtp: Servers["smtp"],
  address: string,
  subjectPattern: RegExp,
): Promise<MailMessage> {
  async function listMatchingIds(): Promise<string[]> {
    const emails = await smtp.getAllEmails();
    return emails
      .filter(email => email.to[0]?.address === address && subjectPattern.test(email.subject))
      .map(email => email.id);
  }

  await expect
    .poll(listMatchingIds, `mail for ${address} with a subject matching ${subjectPattern}`)
    .not.toEqual([]);
  const email = await smtp.getEmail(getFirstItem(await listMatchingIds()));
  const attachments = await Promise.all(
    email.attachments.map(async ({ filename, generatedFileName }) => {
      const { stream } = await smtp.getEmailAttachment(email.id, generatedFileName);
      return { filename, content: await readText(stream) };
    }),
  );
  await smtp.deleteEmail(email.id);
  return { subject: email.subject, text: email.text ?? "", html: email.html ?? "", attachments };
}
