import type { Account } from "@meltem/api-client";
import { zUpdateAccountRequest } from "@meltem/api-client/zod";
import { type Response, Router } from "express";
import { isUpcoming } from "@/domain/bookings/bookingRules";
import { createAccount } from "../factories/account";
import { ProblemError } from "../problems";
import type { MockState } from "../state";
import { requireAccount } from "./auth";

export interface AccountState {
  accounts: Account[];
}

export function createAccountState(): AccountState {
  return { accounts: [createAccount()] };
}

export function createAccountRouter(state: MockState): Router {
  const router = Router();

  router.get("/account", (request, response: Response<Account>) => {
    response.json(requireAccount(state, request));
  });

  router.patch("/account", (request, response: Response<Account>) => {
    const account = requireAccount(state, request);
    response.json(Object.assign(account, zUpdateAccountRequest.parse(request.body)));
  });

  router.delete("/account", (request, response) => {
    const { id } = requireAccount(state, request);
    const now = new Date();
    const hasFutureBooking = state.bookings.some(
      booking =>
        booking.userId === id && isUpcoming(booking, now) && new Date(booking.startAt) > now,
    );
    if (hasFutureBooking) throw new ProblemError("account_has_future_bookings");
    state.accounts = state.accounts.filter(account => account.id !== id);
    response.sendStatus(204);
  });

  return router;
}
