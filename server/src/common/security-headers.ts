import type { onSendHookHandler } from "fastify";
import helmet from "helmet";
import type { AppConfig } from "../config/app-config.js";

const HSTS_HEADER_VALUE = "max-age=31536000; includeSubDomains";

/** Helmet's other headers govern pages and their assets, and would add 600 bytes to each answer. */
const JSON_HEADERS = {
  "content-security-policy": "default-src 'none';frame-ancestors 'none'",
  "x-content-type-options": "nosniff",
};

/** Calls helmet directly, because @fastify/helmet parses the options again for each request. */
export function createSecurityHeadersHook(config: AppConfig): onSendHookHandler {
  const isHttps = config.publicUrl.startsWith("https:");
  const setPageHeaders = helmet({
    strictTransportSecurity: false,
    contentSecurityPolicy: {
      directives: {
        upgradeInsecureRequests: isHttps ? [] : null,
        // The console previews uploads, and decodes QR codes in a worker, through blob: URLs.
        imgSrc: ["'self'", "data:", "blob:"],
        workerSrc: ["'self'", "blob:"],
      },
    },
  });

  return (request, reply, _payload, done) => {
    if (isHttps) {
      reply.header("strict-transport-security", HSTS_HEADER_VALUE);
    }
    if (String(reply.getHeader("content-type")).startsWith("application/json")) {
      reply.headers(JSON_HEADERS);
      done();
    } else {
      setPageHeaders(request.raw, reply.raw, () => done());
    }
  };
}
