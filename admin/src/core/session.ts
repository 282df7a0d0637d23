import { type CurrentMember, getCurrentMember } from "@meltem/api-client";
import { queryOptions } from "@tanstack/react-query";
import { i18n } from "./i18n";
import { getProblem } from "./problems";

/** The data is null while nobody is signed in. */
export const currentMemberQuery = queryOptions({
  queryKey: ["currentMember"],
  queryFn: loadCurrentMember,
});

/** Loads the console afresh, which discards all that the previous member fetched or typed. */
export function restartConsole(): void {
  window.location.assign(import.meta.env.BASE_URL);
}

async function loadCurrentMember(): Promise<CurrentMember | null> {
  try {
    const { data: member } = await getCurrentMember();
    // Set before any page renders, because the pages' requests send it as Accept-Language.
    if (member.locale !== i18n.language) await i18n.changeLanguage(member.locale);
    return member;
  } catch (error) {
    if (getProblem(error)?.code === "unauthenticated") return null;
    throw error;
  }
}
