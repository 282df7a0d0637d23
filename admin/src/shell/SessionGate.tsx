import type { CurrentMember } from "@meltem/api-client";
import { useQuery } from "@tanstack/react-query";
import { Activity, type ReactElement, useEffect, useState } from "react";
import { QueryView } from "@/components/QueryView";
import { currentMemberQuery, restartConsole } from "@/core/session";
import { CurrentMemberContext } from "@/hooks/useCurrentMember";
import { SignInPage } from "@/pages/signIn/SignInPage";
import { LoadingPage } from "./LoadingPage";
import { Shell } from "./Shell";
import { StandalonePage } from "./StandalonePage";

/**
 * Shows sign-in in place of any page. When a session expires the page is hidden, not unmounted,
 * so that the same member finds what they had typed after signing in again.
 */
export function SessionGate(): ReactElement {
  const query = useQuery(currentMemberQuery);
  const member = query.data;
  const [shellMember, setShellMember] = useState<CurrentMember>();
  const isAnotherMember = Boolean(member && shellMember && member.id !== shellMember.id);
  if (member && member !== shellMember && !isAnotherMember) setShellMember(member);

  useEffect(() => {
    if (isAnotherMember) restartConsole();
  }, [isAnotherMember]);

  if (member === undefined) {
    if (!query.error) return <LoadingPage />;
    return (
      <StandalonePage>
        <QueryView query={query}>{() => null}</QueryView>
      </StandalonePage>
    );
  }
  return (
    <>
      {member === null && <SignInPage expiredEmail={shellMember?.email} />}
      {shellMember && (
        <Activity mode={member === shellMember ? "visible" : "hidden"}>
          <CurrentMemberContext value={shellMember}>
            <Shell />
          </CurrentMemberContext>
        </Activity>
      )}
    </>
  );
}
