import { Avatar } from "@mantine/core";
import type { ReactElement } from "react";

const AVATAR_COLORS = ["blue", "green", "violet", "orange", "pink", "teal"];

export function MemberAvatar({ name }: { name: string }): ReactElement {
  return <Avatar aria-hidden name={name} color="initials" allowedInitialsColors={AVATAR_COLORS} />;
}
