import type { onRequestHookHandler } from "fastify";
import helmet from "helmet";
import type { AppConfig } from "../config/app-config.js";

/** Calls helmet directly, because @fastify/helmet parses the options again for each request. */
export function createSecurityHeadersHook(config: AppConfig): onRequestHookHandler {
  const isHttps = config.publicUrl.startsWith("https:");
  const setHeaders = helmet({
    strictTransportSecurity: isHttps,
    contentSecurityPolicy: {
      directives: {
        upgradeInsecureRequests: isHttps ? [] : null,
        // The console previews uploads, and decodes QR codes in a worker, through blob: URLs.
        imgSrc: ["'self'", "data:", "blob:"],
        workerSrc: ["'self'", "blob:"],
      },
    },
  });
  return (request, reply, done) => setHeaders(request.raw, reply.raw, () => done());
}
