import { Anchor, Group } from "@mantine/core";
import { Mail, Phone } from "lucide-react";
import type { ReactElement } from "react";
import { formatPhoneNumber } from "@/domain/phone";
import classes from "./ContactLinks.module.css";

interface ContactLinksProps {
  phone: string | null;
  email: string | null;
}

export function ContactLinks({ phone, email }: ContactLinksProps): ReactElement {
  return (
    <Group className={classes.links}>
      {phone && (
        <Anchor href={`tel:${phone}`} className={classes.link}>
          <Phone size={16} />
          {formatPhoneNumber(phone)}
        </Anchor>
      )}
      {email && (
        <Anchor href={`mailto:${email}`} className={classes.link}>
          <Mail size={16} />
          {email}
        </Anchor>
      )}
    </Group>
  );
}
