import { requestStaffSignInCode } from "@meltem/api-client";
import { type UseMutationResult, useMutation } from "@tanstack/react-query";
import { useLocale } from "@/hooks/useLocale";

export function useCodeRequest(
  email: string,
  onSuccess: () => void,
): UseMutationResult<unknown, Error, void> {
  const locale = useLocale();
  return useMutation({
    mutationFn: () => requestStaffSignInCode({ body: { email, locale } }),
    onSuccess,
    meta: { showsErrorInline: true },
  });
}
