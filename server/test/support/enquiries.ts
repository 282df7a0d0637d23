import { randomUUID } from "node:crypto";
import type { Agent } from "supertest";
import type { CreateEnquiryRequest } from "../../src/enquiries/enquiries.schemas.js";

export const ENQUIRY_FIELDS = {
  name: "Deniz Kaya",
  phone: "+905320000000",
  email: "deniz.office@example.com",
  message: "Could I view the residence on Saturday?",
};

export function sendEnquiry(
  client: Agent,
  overrides: Partial<CreateEnquiryRequest>,
  idempotencyKey: string = randomUUID(),
) {
  return client
    .post("/enquiries")
    .set("Idempotency-Key", idempotencyKey)
    .send({ ...ENQUIRY_FIELDS, ...overrides });
}
