import type { Enquiry } from "@meltem/api-client";
import { zCreateEnquiryRequest } from "@meltem/api-client/zod";
import { type Response, Router } from "express";
import { z } from "zod";
import { createEnquiry, type StoredEnquiry } from "../factories/enquiries";
import { ProblemError } from "../problems";
import type { MockState } from "../state";
import { requireAccount } from "./auth";

export interface EnquiriesState {
  /** Newest first. */
  enquiries: StoredEnquiry[];
}

export function createEnquiriesState(): EnquiriesState {
  return { enquiries: [] };
}

export function createEnquiriesRouter(state: MockState): Router {
  const router = Router();

  router.get("/enquiries", (request, response: Response<Enquiry[]>) => {
    const account = requireAccount(state, request);
    response.json(state.enquiries.filter(enquiry => enquiry.userId === account.id));
  });

  router.post("/enquiries", (request, response: Response<Enquiry>) => {
    const userId = requireAccount(state, request).id;
    const idempotencyKey = z.string().parse(request.get("Idempotency-Key"));
    const body = zCreateEnquiryRequest.parse(request.body);
    const venue = state.venues.find(({ id }) => id === body.venueId);
    if (!venue?.residence) throw new ProblemError("not_found");

    let enquiry = state.enquiries.find(
      stored => stored.userId === userId && stored.idempotencyKey === idempotencyKey,
    );
    if (!enquiry) {
      enquiry = createEnquiry({ ...body, venueName: venue.name, userId, idempotencyKey });
      state.enquiries.unshift(enquiry);
    }
    response.status(201).json(enquiry);
  });

  return router;
}
