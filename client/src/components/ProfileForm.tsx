import { zodResolver } from "@hookform/resolvers/zod";
import type { Account } from "@meltem/api-client";
import { zUpdateAccountRequest } from "@meltem/api-client/zod-app";
import type { ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { formatPhoneNumber, typedPhoneSchema } from "@/domain/phone";
import { useAccountQuery, useUpdateAccountMutation } from "@/hooks/account";
import { useIsOffline } from "@/hooks/useIsOffline";
import { Button } from "@/ui/components/Button";
import { TextField } from "@/ui/components/TextField";
import { DiscardGuard } from "./DiscardGuard";
import { MutationNotice } from "./MutationNotice";

type ProfileFormProps = {
  submitLabel: string;
  /** Asks before going back with unsaved changes. */
  guardsChanges?: boolean;
  onSaved(): void;
};

const formSchema = z.object({
  name: z.string().trim().pipe(zUpdateAccountRequest.shape.name.unwrap()),
  phone: z
    .string()
    .transform(text => text.trim() || null)
    .pipe(typedPhoneSchema.nullable()),
});

function toFormValues(account: Account | undefined): z.input<typeof formSchema> {
  return { name: account?.name ?? "", phone: formatPhoneNumber(account?.phone ?? "") };
}

/** Saves the visitor's name and optional phone number. Its parent sets the gap between fields. */
export function ProfileForm({
  submitLabel,
  guardsChanges,
  onSaved,
}: ProfileFormProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const account = useAccountQuery().data;
  const mutation = useUpdateAccountMutation();
  const { control, formState, handleSubmit, reset, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: toFormValues(account),
  });
  const name = useController({ control, name: "name" });
  const phone = useController({ control, name: "phone" });

  function handleSuccess(savedAccount: Account): void {
    reset(toFormValues(savedAccount));
    onSaved();
  }

  const submitForm = handleSubmit(profile =>
    mutation.mutate(profile, { onSuccess: handleSuccess }),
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
      <MutationNotice error={mutation.error} onRetry={submitForm} />
      <Button
        label={submitLabel}
        loading={mutation.isPending}
        disabled={isOffline}
        onPress={submitForm}
      />
      {guardsChanges && <DiscardGuard hasUnsentText={formState.isDirty} />}
    </>
  );
}
