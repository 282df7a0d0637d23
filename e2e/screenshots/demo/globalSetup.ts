import * as api from "@meltem/api-client";
import { createTestDatabase, readPostgresUrl } from "../../support/database";
import { type MailInbox, startMailInbox } from "../../support/mailInbox";
import { startPreviewServer } from "../../support/preview";
import type { TestServer } from "../../support/server";
import {
  type ApiSession,
  addIdempotencyKey,
  createStaffSession,
  createVisitorSession,
} from "../../support/sessions";
import { BookingRequests } from "./bookingRequests";
import { type Demo, TODAY, writeDemo } from "./demo";
import { DEMO_ADMINISTRATOR_EMAIL, HOST, listCatalogueIds, startDemoServer } from "./demoServer";
import { seedVisitor } from "./seedVisitor";

/** Starts one seeded server for all workers, and returns the teardown. No capture may write to it. */
export default async function startDemo(): Promise<() => Promise<void>> {
  const database = await createTestDatabase(readPostgresUrl());
  const inbox = await startMailInbox(HOST);
  const preview = await startPreviewServer(HOST);
  let server: TestServer | undefined;

  async function stopDemo(): Promise<void> {
    preview.stop();
    await server?.stop();
    await inbox.stop();
    await database.drop();
  }

  try {
    server = await startDemoServer(database, inbox);
    writeDemo({ previewUrl: preview.url, ...(await seedAccounts(server, inbox)) });
  } catch (error) {
    await stopDemo();
    throw error;
  }
  return stopDemo;
}

async function seedAccounts(
  server: TestServer,
  inbox: MailInbox,
): Promise<Omit<Demo, "previewUrl">> {
  const staff = await createStaffSession(server.url, inbox, DEMO_ADMINISTRATOR_EMAIL);
  await server.createAdministrator("ece@meltem.example", "Ece Arslan");
  const turkishStaff = await createStaffSession(server.url, inbox, "ece@meltem.example");
  await api.updateCurrentMember({ ...turkishStaff, body: { locale: "tr" } });

  const catalogueIds = await listCatalogueIds(staff);
  await seedPhoneBookings(staff, new BookingRequests(server.url, catalogueIds));
  const [en, tr, newcomer] = await Promise.all([
    seedVisitor("en", staff, inbox, catalogueIds),
    seedVisitor("tr", staff, inbox, catalogueIds),
    createVisitorSession(server.url, inbox, "deniz@example.com"),
  ]);
  return {
    apiUrl: server.url,
    catalogueIds,
    visitors: { en, tr },
    newcomerToken: newcomer.token,
    staffCookies: { en: staff.cookie, tr: turkishStaff.cookie },
  };
}

/** Gives the console's Today page a day's arrivals. */
async function seedPhoneBookings(staff: ApiSession, requests: BookingRequests): Promise<void> {
  const bookingsByGuest = {
    "Ayşe Yıldırım": await requests.findTable("Le Petit Port", "13:00", 2),
    "Oliver Hart": await requests.findTable("Sedef", "13:30", 3),
    "Sofia Marino": await requests.findTable("Günbatımı", "19:00", 2),
    "Barış Koç": await requests.findTable("Avlu Meyhanesi", "20:00", 8),
    "Nikos Pappas": await requests.findTable("İskele Balık", "20:30", 6),
    "Hannah Weber": await requests.findRoom("Harbour Suite", TODAY, "2027-06-15"),
    "İpek Şahin": await requests.findRoom("Garden Twin", TODAY, "2027-06-14"),
    "Amelia Clarke": await requests.findRoom("Studio Loft", TODAY, "2027-06-17"),
  };
  for (const [guestName, booking] of Object.entries(bookingsByGuest)) {
    await api.createPhoneBooking({ ...addIdempotencyKey(staff), body: { guestName, booking } });
  }
}
