import { isLoopbackUrl } from "../config/production-config.js";

// A sign-in request waits for its mail, so an unreachable host must fail within the app's 10 s.
const CONNECTION_TIMEOUT_MS = 4000;
const GREETING_TIMEOUT_MS = 4000;
const SOCKET_TIMEOUT_MS = 8000;

interface TransportOptions {
  url: string;
  pool: true;
  requireTLS: boolean;
  dnsTimeout: number;
  connectionTimeout: number;
  greetingTimeout: number;
  socketTimeout: number;
}

export function createTransportOptions(smtpUrl: string): TransportOptions {
  return {
    url: smtpUrl,
    pool: true,
    requireTLS: !isLoopbackUrl(smtpUrl),
    dnsTimeout: CONNECTION_TIMEOUT_MS,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: GREETING_TIMEOUT_MS,
    socketTimeout: SOCKET_TIMEOUT_MS,
  };
}
