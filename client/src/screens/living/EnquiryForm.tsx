import { zodResolver } from "@hookform/resolvers/zod";
import type { Account } from "@meltem/api-client";
import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { DiscardGuard } from "@/components/DiscardGuard";
import { MutationNotice } from "@/components/MutationNotice";
import { formatEmailError } from "@/domain/emailError";
import { formatPhoneNumber } from "@/domain/phone";
import { useCreateEnquiryMutation } from "@/hooks/enquiries";
import { useIsOffline } from "@/hooks/useIsOffline";
import { Button } from "@/ui/components/Button";
import { Footer } from "@/ui/components/Footer";
import { FormScrollView } from "@/ui/components/FormScrollView";
import { Notice } from "@/ui/components/Notice";
import { showToast } from "@/ui/showToast";
import { EnquiryField } from "./EnquiryField";
import { enquiryFormSchema, MESSAGE_LIMITS, NAME_LIMITS } from "./enquiryFormSchema";

type EnquiryFormProps = { venueId: string; account: Account };

/** Points between the caret and the keyboard: the rest of the message box, its error and the footer. */
const KEYBOARD_CLEARANCE = 200;

export function EnquiryForm({ venueId, account }: EnquiryFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const mutation = useCreateEnquiryMutation();
  const { name, phone, email } = account;
  const { control, formState, handleSubmit, setFocus, watch } = useForm({
    resolver: zodResolver(enquiryFormSchema),
    mode: "onTouched",
    defaultValues: { name, phone: phone ? formatPhoneNumber(phone) : "", email, message: "" },
  });

  function openEnquiries(): void {
    navigation.dispatch(StackActions.replace("Enquiries"));
    showToast({ message: t("living.form.sent") });
  }

  const submitForm = handleSubmit(values =>
    mutation.mutate({ ...values, venueId }, { onSuccess: openEnquiries }),
  );

  return (
    <>
      <FormScrollView bottomOffset={KEYBOARD_CLEARANCE}>
        <EnquiryField
          control={control}
          name="name"
          label={t("living.form.name")}
          errorMessage={t("living.form.nameInvalid", NAME_LIMITS)}
          autoComplete="name"
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus("phone")}
        />
        <EnquiryField
          control={control}
          name="phone"
          label={t("living.form.phone")}
          hint={t("living.form.phoneHint")}
          errorMessage={t("living.form.phoneInvalid")}
          inputMode="tel"
          autoComplete="tel"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus("email")}
        />
        <EnquiryField
          control={control}
          name="email"
          label={t("signIn.email")}
          errorMessage={formatEmailError(watch("email"), t)}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus("message")}
        />
        <EnquiryField
          multiline
          control={control}
          name="message"
          label={t("living.form.message")}
          placeholder={t("living.form.messagePlaceholder")}
          errorMessage={t("living.form.messageInvalid", MESSAGE_LIMITS)}
          characterLimit={MESSAGE_LIMITS.max}
        />
        <Notice message={t("living.form.replyInfo")} />
      </FormScrollView>
      <Footer notice={<MutationNotice error={mutation.error} onRetry={submitForm} />}>
        <Button
          label={t("living.form.send")}
          loading={mutation.isPending}
          disabled={isOffline}
          onPress={submitForm}
        />
      </Footer>
      <DiscardGuard hasUnsentText={formState.isDirty} />
    </>
  );
}
