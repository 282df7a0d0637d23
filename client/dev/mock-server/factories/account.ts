import type { Account } from "@meltem/api-client";

export const DEFAULT_ACCOUNT_ID = "00000000-0000-4000-8000-000000000001";
export const DEFAULT_ACCOUNT_EMAIL = "deniz@example.com";

export function createAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: DEFAULT_ACCOUNT_ID,
    email: DEFAULT_ACCOUNT_EMAIL,
    name: "Deniz Aksoy",
    phone: null,
    locale: "en",
    ...overrides,
  };
}
