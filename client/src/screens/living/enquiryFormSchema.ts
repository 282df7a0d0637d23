import { zCreateEnquiryRequest } from "@meltem/api-client/zod-app";
import { z } from "zod";
import { typedPhoneSchema } from "@/domain/phone";

const { name, phone, email, message } = zCreateEnquiryRequest.shape;

export const NAME_LIMITS = { max: name.maxLength };
export const MESSAGE_LIMITS = { min: message.minLength, max: message.maxLength ?? undefined };

/** The API's own field rules, applied after the same clean-up that the server does. */
export const enquiryFormSchema = z.object({
  name: z.string().trim().pipe(name),
  phone: typedPhoneSchema.pipe(phone),
  email: z.string().trim().toLowerCase().pipe(email),
  message: z.string().trim().pipe(message),
});

export type EnquiryFormValues = z.output<typeof enquiryFormSchema>;
