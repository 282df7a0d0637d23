import { describe, expect, it } from "vitest";
import { setUpTestServer } from "../support/test-server.js";

const server = setUpTestServer();

const ID = "0b9f6c1e-52c4-4d0e-9a57-3f1d2c7e8a64";

describe("GET /open/*", () => {
  it.each([
    `bookings/${ID}`,
    `events/${ID}?sessionId=${ID}`,
    `venues/${ID}/table?date=2027-06-12&meal=dinner&partySize=4`,
    "enquiries",
  ])("opens the app at %s", async path => {
    await server
      .createClient()
      .get(`/open/${path}`)
      .expect(200)
      .expect("Refresh", `0; url=meltem://${path}`);
  });

  it("offers a button in the browser's language", async () => {
    const { text } = await server
      .createClient()
      .get("/open/enquiries")
      .set("Accept-Language", "tr-TR");

    expect(text).toMatch(/<a href="meltem:\/\/enquiries"[^>]*>Meltem’i aç<\/a>/);
  });

  it.each(["auth?code=123", "bookings/%22%3E%3Cb%3E", "bookings/..%2Fauth", ""])(
    "opens the home screen for the unknown path '%s'",
    async path => {
      await server
        .createClient()
        .get(`/open/${path}`)
        .expect(200)
        .expect("Refresh", "0; url=meltem://");
    },
  );
});
