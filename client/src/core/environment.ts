import { z } from "zod";

const httpsUrlSchema = z.url({
  protocol: /^https$/,
  error: issue => `Expected an https URL, received ${issue.input}`,
});

const environmentSchema = z.object({
  EXPO_PUBLIC_API_URL: httpsUrlSchema.transform(url => url.replace(/\/+$/, "")),
  // A variable that is listed in .env without a value is an empty string.
  EXPO_PUBLIC_SENTRY_DSN: z.preprocess(dsn => dsn || undefined, httpsUrlSchema.optional()),
});

type Environment = z.output<typeof environmentSchema>;

export function parseEnvironment(
  variables: Record<keyof Environment, string | undefined>,
): Environment {
  const result = environmentSchema.safeParse(variables);
  if (!result.success) throw new Error(`Invalid environment:\n${z.prettifyError(result.error)}`);
  return result.data;
}
