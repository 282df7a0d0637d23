import { z } from "zod";

const environmentSchema = z.object({
  EXPO_PUBLIC_API_URL: z
    .url({ protocol: /^https$/, error: issue => `Expected an https URL, received ${issue.input}` })
    .transform(url => url.replace(/\/+$/, "")),
});

type Environment = z.output<typeof environmentSchema>;

export function parseEnvironment(
  variables: Record<keyof Environment, string | undefined>,
): Environment {
  const result = environmentSchema.safeParse(variables);
  if (!result.success) throw new Error(`Invalid environment:\n${z.prettifyError(result.error)}`);
  return result.data;
}
