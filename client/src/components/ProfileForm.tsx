import { zodResolver } from "@hookform/resolvers/zod";
import { zUpdateAccountRequest } from "@meltem/api-client/zod";
import type { ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useAccountQuery, useUpdateAccountMutation } from "@/hooks/account";
import { useIsOffline } from "@/hooks/useIsOffline";
import { ApiError } from "@/services/ApiError";
import { Button } from "@/ui/components/Button";
import { TextField } from "@/ui/components/TextField";
import { MutationNotice } from "./MutationNotice";

type ProfileFormProps = { submitLabel: string; onSaved(): void };

const formSchema = z.object({
  name: z.string().trim().pipe(zUpdateAccountRequest.shape.name.unwrap()),
  phone: z.string().trim(),
});

function isPhoneError(error: Error | null): boolean {
  const fieldErrors = error instanceof ApiError ? error.problem?.errors : undefined;
  return fieldErrors?.some(({ path }) => path === "phone") ?? false;
}

/** Saves the visitor's name and optional phone number. Its parent sets the gap between fields. */
export function ProfileForm({ submitLabel, onSaved }: ProfileFormProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const account = useAccountQuery().data;
  const mutation = useUpdateAccountMutation();
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: account?.name ?? "", phone: account?.phone ?? "" },
  });
  const name = useController({ control, name: "name" });
  const phone = useController({ control, name: "phone" });

  function showPhoneError(error: Error): void {
    if (isPhoneError(error)) setError("phone", { type: "server" }, { shouldFocus: true });
  }

  const submitForm = handleSubmit(values =>
    mutation.mutate(
      { name: values.name, phone: values.phone || null },
      { onSuccess: onSaved, onError: showPhoneError },
    ),
  );

  return (
    <>
      <TextField
        ref={name.field.ref}
        label={t("bookings.profile.name")}
        value={name.field.value}
        error={name.fieldState.invalid ? t("bookings.profile.nameInvalid") : undefined}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={name.field.onChange}
        onSubmitEditing={() => setFocus("phone")}
      />
      <TextField
        ref={phone.field.ref}
        label={t("bookings.profile.phone")}
        hint={t("bookings.profile.phoneHint")}
        value={phone.field.value}
        error={phone.fieldState.invalid ? t("bookings.profile.phoneInvalid") : undefined}
        inputMode="tel"
        autoComplete="tel"
        onChangeText={phone.field.onChange}
      />
      <MutationNotice
        error={isPhoneError(mutation.error) ? null : mutation.error}
        onRetry={submitForm}
      />
      <Button
        label={submitLabel}
        loading={mutation.isPending}
        disabled={isOffline}
        onPress={submitForm}
      />
    </>
  );
}
