import type { ReactElement } from "react";
import { describeError } from "@/core/problems";
import { useLocale } from "@/hooks/useLocale";
import { Notice } from "./Notice";

export function ErrorNotice({ error }: { error: Error | null }): ReactElement | null {
  const locale = useLocale();
  return error && <Notice tone="error">{describeError(error, locale)}</Notice>;
}
