import { client } from "@meltem/api-client/client";
import { i18n } from "./i18n";
import { getProblem } from "./problems";
import { queryClient } from "./queryClient";
import { currentMemberQuery } from "./session";

/** A file upload passes a longer `timeout` of its own. */
const REQUEST_TIMEOUT_MS = 15_000;

export function configureApiClient(): void {
  client.setConfig({ timeout: REQUEST_TIMEOUT_MS });
  client.instance.interceptors.request.use(request => {
    request.headers.set("Accept-Language", i18n.language);
    return request;
  });
  client.instance.interceptors.response.use(undefined, (error: unknown) => {
    if (getProblem(error)?.code === "unauthenticated") {
      queryClient.setQueryData(currentMemberQuery.queryKey, null);
    }
    throw error;
  });
}
