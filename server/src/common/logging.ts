import type { FastifyReply, FastifyRequest } from "fastify";
import { Logger, type Params, PinoLogger } from "nestjs-pino";
import { destination } from "pino";
import type { AppConfig } from "../config/app-config.js";

/**
 * Logs the method, path and status only: headers and query strings carry personal data.
 * `LoggerModule` is left out, because its middleware and hook slow down every request.
 */
export function createLogger(config: AppConfig): Logger {
  const options: Params = {
    pinoHttp: {
      level: config.logLevel,
      // One write per line keeps the lines of several processes from interleaving.
      stream: config.logStream ?? destination({ sync: true }),
      wrapSerializers: false,
      serializers: {
        req: ({ id, method, url }: FastifyRequest) => ({ id, method, path: url.split("?")[0] }),
        res: (reply: FastifyReply) => ({ status: reply.statusCode }),
      },
    },
  };
  return new Logger(new PinoLogger(options), options);
}

/** A Fastify `onResponse` hook. */
export function logResponse(request: FastifyRequest, reply: FastifyReply, done: () => void): void {
  const responseTime = Math.round(reply.elapsedTime);
  PinoLogger.root.info({ req: request, res: reply, responseTime }, "request completed");
  done();
}
