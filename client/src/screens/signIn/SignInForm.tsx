import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { z } from "zod";
import { MutationNotice } from "@/components/MutationNotice";
import { formatEmailError } from "@/domain/emailError";
import { useIsOffline } from "@/hooks/useIsOffline";
import { useSignIn } from "@/hooks/useSignIn";
import { Button } from "@/ui/components/Button";
import { TextField } from "@/ui/components/TextField";
import { spacing } from "@/ui/tokens";

const formSchema = z.object({ email: z.string().trim().toLowerCase().pipe(z.email()) });

export function SignInForm(): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { startSignIn, isPending, error } = useSignIn();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { email: "" } });
  const { field, fieldState } = useController({ control: form.control, name: "email" });

  const submitForm = form.handleSubmit(({ email }) => startSignIn(email));
  const canSubmit = !isOffline && !isPending;

  return (
    <View style={styles.form}>
      <TextField
        ref={field.ref}
        label={t("signIn.email")}
        placeholder={t("signIn.emailPlaceholder")}
        value={field.value}
        error={fieldState.invalid ? formatEmailError(field.value, t) : undefined}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={field.onChange}
        onSubmitEditing={canSubmit ? () => submitForm() : undefined}
      />
      <MutationNotice error={error} onRetry={submitForm} />
      <Button
        label={t("common.continue")}
        loading={isPending}
        disabled={isOffline}
        onPress={submitForm}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
});
