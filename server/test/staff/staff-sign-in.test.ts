import { addDays } from "date-fns/addDays";
import { describe, expect, it, vi } from "vitest";
import { createStaff } from "../support/principals.js";
import { createIncorrectCode, createSignInClient, readSignInCode } from "../support/sign-in.js";
import { setUpTestInbox } from "../support/test-inbox.js";
import { setUpTestServer, TEST_START_TIME } from "../support/test-server.js";

const inbox = setUpTestInbox();
const server = setUpTestServer(() => ({ smtpUrl: inbox.url, logLevel: "silent" }));
const visitorSignIn = createSignInClient(server, inbox);
const UNKNOWN_EMAIL = "unknown@meltem.example";

function requestCode(email: string) {
  return server.createClient().post("/staff/auth/code").send({ email, locale: "en" });
}

async function receiveCode(email: string) {
  await requestCode(email).expect(204);
  return readSignInCode(inbox, email);
}

function verifyCode(email: string, code: string) {
  return server.createClient().post("/staff/auth/verify").send({ email, code });
}

async function signIn(email: string) {
  const response = await verifyCode(email, await receiveCode(email)).expect(204);
  const [cookie = "", ...attributes] = String(response.headers["set-cookie"]).split("; ");
  return { attributes, client: server.createClient().set("Cookie", cookie) };
}

describe("staff sign-in", () => {
  it("opens a session with the mailed code", async () => {
    const member = await createStaff(server, "door");

    const { client } = await signIn(member.email);

    expect((await client.get("/staff/me")).body).toMatchObject({ id: member.id, role: "door" });
  });

  it("sets an HttpOnly, SameSite=Strict cookie that is Secure on https", async () => {
    const { email } = await createStaff(server, "door");

    const { attributes } = await signIn(email);

    expect(attributes).toEqual(expect.arrayContaining(["HttpOnly", "SameSite=Strict", "Secure"]));
  });

  it("ends the session after 7 days", async () => {
    const { client } = await signIn((await createStaff(server, "door")).email);
    vi.setSystemTime(addDays(TEST_START_TIME, 7));

    await client.get("/staff/me").expect(401);
  });

  it("mails an unknown address an explanation and no code", async () => {
    await requestCode(UNKNOWN_EMAIL).expect(204);

    const { subject, text } = inbox.getLastMessage(UNKNOWN_EMAIL);
    expect(text).toContain("This address has no staff account");
    expect(subject + text).not.toMatch(/\d{6}/);
  });

  it("answers an incorrect code alike for a member and an unknown address", async () => {
    const { email } = await createStaff(server, "door");
    const incorrectCode = createIncorrectCode(await receiveCode(email));
    await requestCode(UNKNOWN_EMAIL);

    const known = await verifyCode(email, incorrectCode).expect(422);
    const unknown = await verifyCode(UNKNOWN_EMAIL, incorrectCode);

    expect(unknown.body).toEqual(known.body);
  });

  it("answers a mail outage alike for a member and an unknown address", async () => {
    const { email } = await createStaff(server, "door");
    await inbox.stop();

    const known = await requestCode(email).expect(503);
    const unknown = await requestCode(UNKNOWN_EMAIL);

    expect(unknown.body).toEqual(known.body);
  });

  it("refuses a visitor's code for the same address", async () => {
    const { email } = await createStaff(server, "administrator");
    const visitorCode = await visitorSignIn.receiveCode(email);

    await verifyCode(email, visitorCode).expect(422);
  });

  it("does not let a staff code open a visitor's session", async () => {
    const { email } = await createStaff(server, "door");

    await visitorSignIn.verifyCode(await receiveCode(email), { email }).expect(422);
  });

  it("refuses the code of a member who was removed after receiving it", async () => {
    const administrator = await createStaff(server, "administrator");
    const member = await createStaff(server, "door");
    const code = await receiveCode(member.email);
    await administrator.client.delete(`/staff/members/${member.id}`).expect(204);

    await verifyCode(member.email, code).expect(422);
  });
});

describe("POST /staff/auth/sign-out", () => {
  it("ends the session", async () => {
    const { client } = await createStaff(server, "door");

    await client.post("/staff/auth/sign-out").expect(204);

    await client.get("/staff/me").expect(401);
  });

  it("clears the cookie", async () => {
    const { client } = await createStaff(server, "door");

    await client.post("/staff/auth/sign-out").expect("set-cookie", /^meltem_staff=; Max-Age=0/);
  });
});
