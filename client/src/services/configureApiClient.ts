import { client } from "@meltem/api-client/client";
import axios, { HttpStatusCode, isAxiosError } from "axios";
import type { Locale } from "@/core/i18n";
import { ApiError, type ApiErrorCode } from "./ApiError";

const REQUEST_TIMEOUT_MS = 10_000;

/** It omits the query, the headers and the body, which hold the token and the visitor's input. */
export interface FailedRequest {
  method: string | undefined;
  path: string | undefined;
  status: number | undefined;
  code: ApiErrorCode;
}

interface ApiClientOptions {
  apiUrl: string;
  getLocale(): Locale;
  getToken(): string | undefined;
  onUnauthorized(): void;
  onRequestFailed(request: FailedRequest): void;
}

/** Configures every call of `@meltem/api-client`. A failed call rejects with an `ApiError`. */
export function configureApiClient(options: ApiClientOptions): void {
  const instance = axios.create();

  instance.interceptors.request.use(request => {
    const token = options.getToken();
    if (token) request.headers.set("Authorization", `Bearer ${token}`);
    request.headers.set("Accept-Language", options.getLocale());
    return request;
  });

  instance.interceptors.response.use(undefined, (error: unknown) => {
    if (!isAxiosError(error)) throw error;
    const apiError = new ApiError(error);
    options.onRequestFailed({
      method: error.config?.method,
      path: error.config?.url?.replace(options.apiUrl, "").split("?")[0],
      status: error.status,
      code: apiError.code,
    });
    // A late response to an earlier session's request must not end the current session.
    const usedCurrentToken = error.config?.headers.Authorization === `Bearer ${options.getToken()}`;
    if (error.status === HttpStatusCode.Unauthorized && usedCurrentToken) options.onUnauthorized();
    throw apiError;
  });

  client.setConfig({ axios: instance, baseURL: options.apiUrl, timeout: REQUEST_TIMEOUT_MS });
}
