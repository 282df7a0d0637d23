const REQUEST_TIMEOUT_MS = 15_000;

/**
 * Resolves to `{ data }` or `{ problem }`. A request that gets no answer from the API has the
 * problem code `offline`.
 */
export async function postJson(path, body) {
  try {
    const response = await fetch(path, {
      method: "POST",
      headers: { "content-type": "application/json" },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const content = response.status === 204 ? undefined : await response.json();
    return response.ok ? { data: content } : { problem: content };
  } catch {
    return { problem: { code: "offline" } };
  }
}
