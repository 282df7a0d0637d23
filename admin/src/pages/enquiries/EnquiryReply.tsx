import { Box, Button, Text, Textarea } from "@mantine/core";
import { replyToEnquiry, type StaffEnquiry } from "@meltem/api-client";
import { zReplyToEnquiryRequest } from "@meltem/api-client/zod";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormLayout } from "@/forms/FormLayout";
import { useApiForm } from "@/forms/useApiForm";
import { useFormatters } from "@/hooks/useFormatters";
import classes from "./Enquiries.module.css";

interface EnquiryReplyProps {
  enquiry: StaffEnquiry;
  onSuccess: (enquiry: StaffEnquiry) => void;
  onError: () => void;
}

/** The answer, or the form for it. A draft stays in view if a colleague answers first. */
export function EnquiryReply({ enquiry, onSuccess, onError }: EnquiryReplyProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { id, email, answer, answeredAt, answeredByName, visitorLocale } = enquiry;
  const isAnswered = answeredAt !== null;
  const form = useApiForm({
    schema: zReplyToEnquiryRequest,
    initialValues: { answer: "" },
    sendRequest: body => replyToEnquiry({ path: { id }, body }),
    successMessage: t("enquiries.reply.success"),
    onSuccess,
    onError,
  });

  return (
    <>
      {isAnswered && (
        <Box bg="gray.0" p="md" bdrs="md">
          <Text size="xs" c="dimmed" mb={4}>
            {answeredByName
              ? t("enquiries.answeredBy", { name: answeredByName })
              : t("enquiries.statuses.answered")}{" "}
            · {formatDateTime(answeredAt)}
          </Text>
          <Text className={classes.message}>{answer}</Text>
        </Box>
      )}
      {(!isAnswered || form.hasChanges()) && (
        <FormLayout
          form={isAnswered ? { ...form, errorMessage: t("enquiries.reply.conflict") } : form}
          submitLabel={t("enquiries.reply.submit")}
          isSubmitDisabled={isAnswered}
          footerClassName={classes.replyFooter}
          footerContent={
            isAnswered && (
              <Button variant="default" onClick={form.reset}>
                {t("enquiries.reply.discard")}
              </Button>
            )
          }
        >
          <Textarea
            label={t("enquiries.reply.label")}
            description={t("enquiries.reply.description", {
              email,
              language: t(`common.languages.${visitorLocale}`),
            })}
            lang={visitorLocale}
            autosize
            minRows={6}
            {...form.getInputProps("answer")}
          />
        </FormLayout>
      )}
    </>
  );
}
