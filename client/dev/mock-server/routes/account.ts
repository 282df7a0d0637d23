import type { Account } from "@meltem/api-client";
import { zUpdateAccountRequest } from "@meltem/api-client/zod";
import { type Response, Router } from "express";
import { createAccount } from "../factories/account";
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
    state.accounts = state.accounts.filter(account => account.id !== id);
    response.sendStatus(204);
  });

  return router;
}
