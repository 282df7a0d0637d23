import { describe, expect, it } from "vitest";
import { createVisitor } from "../support/principals.js";
import { setUpTestServer } from "../support/test-server.js";

const server = setUpTestServer();

describe("GET /account", () => {
  it("returns the visitor's own profile", async () => {
    await createVisitor(server, { name: "Someone Else" });
    const { client, id, email } = await createVisitor(server, { name: "Deniz Kaya" });

    const response = await client.get("/account").expect(200);

    expect(response.body).toEqual({ id, email, name: "Deniz Kaya", phone: null, locale: "en" });
  });

  it("refuses a guest", async () => {
    await server.createClient().get("/account").expect(401);
  });
});

describe("PATCH /account", () => {
  it("changes only the fields that are sent", async () => {
    const { client } = await createVisitor(server, { phone: "+905321234567" });

    const response = await client.patch("/account").send({ name: " Işıl Öz ", locale: "tr" });

    expect(response.body).toMatchObject({ name: "Işıl Öz", locale: "tr", phone: "+905321234567" });
  });

  it("accepts a body with no changes", async () => {
    const { client } = await createVisitor(server);

    await client.patch("/account").send({}).expect(200);
  });

  it("does not change the email address", async () => {
    const { client, email } = await createVisitor(server);

    const response = await client.patch("/account").send({ email: "other@example.com" });

    expect(response.body.email).toBe(email);
  });

  it("leaves one space between the words of a name", async () => {
    const { client } = await createVisitor(server);

    const response = await client.patch("/account").send({ name: "Ayşe   Nur\u00a0Işık" });

    expect(response.body.name).toBe("Ayşe Nur Işık");
  });

  it("refuses a blank name", async () => {
    const { client } = await createVisitor(server);

    const response = await client.patch("/account").send({ name: "  " }).expect(400);

    expect(response.body.errors).toMatchObject([{ path: "name" }]);
  });

  it.each([
    ["0532 123 45 67", "+905321234567"],
    ["532 123 4567", "+905321234567"],
    ["0 (532) 123-45-67", "+905321234567"],
    ["+90 (0532) 123 45 67", "+905321234567"],
    ["(+90) 532 123 45 67", "+905321234567"],
    ["\u202a+90\u00a0532\u2011123\u201145\u201167\u202c", "+905321234567"],
    ["0044 20 7946 0958", "+442079460958"],
    ["+44 (0)20 7946 0958", "+442079460958"],
  ])("stores the phone number %s as %s", async (phone, expected) => {
    const { client } = await createVisitor(server);

    const response = await client.patch("/account").send({ phone });

    expect(response.body.phone).toBe(expected);
  });

  it.each(["532 123", "call me", "+999 123 456 789"])(
    "refuses the phone number %s",
    async phone => {
      const { client } = await createVisitor(server);

      const response = await client.patch("/account").send({ phone }).expect(400);

      expect(response.body.errors).toMatchObject([{ path: "phone" }]);
    },
  );

  it("removes the phone number when it is null", async () => {
    const { client } = await createVisitor(server, { phone: "+905321234567" });

    const response = await client.patch("/account").send({ phone: null });

    expect(response.body.phone).toBeNull();
  });
});
