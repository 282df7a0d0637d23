import { AxiosError } from "axios";

export function createResponseError(data: unknown): Error {
  return Object.assign(new AxiosError(), { response: { data } });
}

export function createProblemError(fields: object): Error {
  return createResponseError({ title: "Title", status: 422, detail: "Detail", ...fields });
}
