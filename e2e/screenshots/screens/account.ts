import { expectAnnouncement, fillField, press } from "../support/actions";
import type { Translations } from "../support/translations";
import type { Scenario } from "./Scenario";

export function listAccountScenarios({ account, common, signIn }: Translations): Scenario[] {
  return [
    {
      name: "sign-in",
      path: "/sign-in?reason=table",
      account: "guest",
      largeText: true,
      states: {
        invalid: [
          fillField(signIn.email, "deniz@"),
          press(common.continue),
          expectAnnouncement(signIn.emailInvalid),
        ],
      },
    },
    {
      name: "account",
      path: "/account",
      networkStates: true,
      largeText: true,
      states: {
        "language-sheet": [press(account.language.title)],
        "sign-out-sheet": [press(common.close, account.signOut.action)],
      },
    },
    { name: "account-signed-out", path: "/account", account: "guest" },
    { name: "profile", path: "/account/profile", networkStates: true, largeText: true },
    {
      name: "notification-settings",
      path: "/account/notifications",
      networkStates: true,
      largeText: true,
    },
    {
      name: "deletion-blocked",
      path: "/account/delete",
      networkStates: true,
      largeText: true,
      states: { "cancel-sheet": [press(account.cancellation.action_other)] },
    },
    {
      name: "deletion",
      path: "/account/delete",
      account: "newcomer",
      states: { "confirm-sheet": [press(account.deletion.action)] },
    },
    { name: "deletion-signed-out", path: "/account/delete", account: "guest" },
    { name: "notifications", path: "/notifications", networkStates: true, largeText: true },
    { name: "notifications-empty", path: "/notifications", account: "newcomer" },
    { name: "notifications-signed-out", path: "/notifications", account: "guest" },
    { name: "waitlist", path: "/waitlist", networkStates: true, largeText: true },
    { name: "waitlist-empty", path: "/waitlist", account: "newcomer" },
    { name: "waitlist-signed-out", path: "/waitlist", account: "guest" },
    { name: "privacy", path: "/privacy", largeText: true },
  ];
}
