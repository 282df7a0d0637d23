import * as api from "@meltem/api-client";
import type { Page } from "@playwright/test";
import type { MailInbox } from "../../support/mailInbox";
import { addIdempotencyKey, type StaffSession, type VisitorSession } from "../../support/sessions";
import { PageRecorder } from "../support/PageRecorder";
import type { Phone } from "../support/phones";

interface StaffBookingOptions extends StaffSession {
  path: { id: string };
  body: api.BookingVersionRequest;
}

/** Acts as one visitor and as the staff, and takes a screenshot of each mail that results. */
export class MailDriver {
  private readonly recorder: PageRecorder;

  constructor(
    readonly phone: Phone,
    readonly staff: StaffSession,
    readonly visitor: VisitorSession,
    private readonly inbox: MailInbox,
    private readonly page: Page,
  ) {
    this.recorder = new PageRecorder(page, `${phone.name}/mail`);
  }

  /** Waits for the next mail to `address`. */
  async captureMail(name: string, address = this.visitor.email): Promise<void> {
    const { html } = await this.inbox.receiveMessage(address, /./);
    await this.captureHtml(name, html);
  }

  async captureHtml(name: string, html: string): Promise<void> {
    await this.page.setContent(html);
    await this.recorder.takeScreenshot(name, { fullPage: true });
  }

  /** Discards the booking's first mail, unless `mailName` is given. */
  async createBooking(body: api.CreateBookingRequest, mailName?: string): Promise<api.Booking> {
    const { data: booking } = await api.createBooking({ ...addIdempotencyKey(this.visitor), body });
    if (mailName) {
      await this.captureMail(mailName);
    } else {
      await this.inbox.receiveMessage(this.visitor.email, /./);
    }
    return booking;
  }

  async updateBooking({ id }: api.Booking, body: api.UpdateBookingRequest): Promise<void> {
    await api.updateBooking({ ...this.visitor, path: { id }, body });
  }

  /** The options of a staff request for the booking's current version. */
  async getStaffOptions({ id }: api.Booking): Promise<StaffBookingOptions> {
    const { data: booking } = await api.getStaffBooking({ ...this.staff, path: { id } });
    return { ...this.staff, path: { id }, body: { version: booking.version } };
  }
}
