import { updateAccount } from "@meltem/api-client";
import { test as baseTest } from "../support/fixtures";
import { createStaffSession, createVisitorSession } from "../support/sessions";
import { BookingRequests } from "./demo/bookingRequests";
import { getId } from "./demo/demo";
import { DEMO_ADMINISTRATOR_EMAIL, listCatalogueIds, startDemoServer } from "./demo/demoServer";
import { PERSONAS } from "./demo/personas";
import { captureEnquiryMail, captureSignInMails, captureWaitlistMails } from "./mails/accountMails";
import {
  captureOverdueMails,
  captureSessionMails,
  captureStayMails,
  captureTableMails,
} from "./mails/bookingMails";
import { MailDriver } from "./mails/MailDriver";
import { PHONES } from "./support/phones";

// Mails follow from writes and from a moved clock, so these tests cannot use the shared server.
const test = baseTest.extend({
  async server({ database, inbox }, use) {
    const server = await startDemoServer(database, inbox);
    await use(server);
    await server.stop();
  },
});

for (const phone of PHONES) {
  test.describe(phone.name, () => {
    test.use({ viewport: phone.viewport, locale: phone.language });

    test("mail", async ({ page, server, inbox }) => {
      const { email, profile } = PERSONAS[phone.language];
      const staff = await createStaffSession(server.url, inbox, DEMO_ADMINISTRATOR_EMAIL);
      const visitor = await createVisitorSession(server.url, inbox, email);
      await updateAccount({ ...visitor, body: { ...profile, locale: phone.language } });
      const catalogueIds = await listCatalogueIds(staff);
      const requests = new BookingRequests(server.url, catalogueIds);
      const mail = new MailDriver(phone, staff, visitor, inbox, page);

      await captureSignInMails(mail);
      await captureEnquiryMail(mail, getId(catalogueIds, "Cape Villas"));
      await captureWaitlistMails(mail, requests, server, getId(catalogueIds, "Günbatımı"));
      await captureTableMails(mail, requests);
      await captureSessionMails(mail, requests);
      await captureStayMails(mail, requests);
      await captureOverdueMails(mail, requests, server);

      // Fetched, because a visit would follow the page's redirect to the app.
      const headers = { "Accept-Language": phone.language };
      const linkPage = await page.request.get(`${server.url}/open/enquiries`, { headers });
      await mail.captureHtml("link-page", await linkPage.text());
    });
  });
}
