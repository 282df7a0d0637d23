import type { IncomingMessage, ServerResponse } from "node:http";
import type { Params } from "nestjs-pino";
import type { AppConfig } from "../config/app-config.js";

/** Logs the method, path and status only: headers and query strings carry personal data. */
export function createLoggerOptions(config: AppConfig): Params {
  return {
    pinoHttp: {
      level: config.logLevel,
      stream: config.logStream,
      wrapSerializers: false,
      serializers: {
        req: (request: IncomingMessage & { originalUrl?: string }) => ({
          id: request.id,
          method: request.method,
          path: request.originalUrl?.split("?")[0],
        }),
        res: (response: ServerResponse) => ({ status: response.statusCode }),
      },
    },
  };
}
