import type { FastifyReply, FastifyRequest } from "fastify";
import { type Params, PinoLogger } from "nestjs-pino";
import type { AppConfig } from "../config/app-config.js";

/** Logs the method, path and status only: headers and query strings carry personal data. */
export function createLoggerOptions(config: AppConfig): Params {
  return {
    // `logResponse` replaces the middleware, whose AsyncLocalStorage slows down every promise.
    forRoutes: [],
    pinoHttp: {
      level: config.logLevel,
      stream: config.logStream,
      wrapSerializers: false,
      serializers: {
        req: ({ id, method, url }: FastifyRequest) => ({ id, method, path: url.split("?")[0] }),
        res: (reply: FastifyReply) => ({ status: reply.statusCode }),
      },
    },
  };
}

/** A Fastify `onResponse` hook. */
export function logResponse(request: FastifyRequest, reply: FastifyReply, done: () => void): void {
  const responseTime = Math.round(reply.elapsedTime);
  PinoLogger.root.info({ req: request, res: reply, responseTime }, "request completed");
  done();
}
