import { constants as zlibConstants } from "node:zlib";
import fastifyCompress from "@fastify/compress";
import fastifyCookie from "@fastify/cookie";
import fastifyMultipart from "@fastify/multipart";
import { NestFactory } from "@nestjs/core";
import { FastifyAdapter, type NestFastifyApplication } from "@nestjs/platform-fastify";
import { AppModule } from "./app.module.js";
import { createLogger, logResponse } from "./common/logging.js";
import { createSecurityHeadersHook } from "./common/security-headers.js";
import type { AppConfig } from "./config/app-config.js";

/** File uploads have their own limits. */
const MAX_BODY_BYTES = 256 * 1024;
/** Up to this size, setting up a zlib stream costs more than compressing in one call. */
const MAX_SYNC_COMPRESSION_BYTES = 128 * 1024;

/** Builds the application without listening. Entry points differ only in `config`. */
export async function createApp(config: AppConfig): Promise<NestFastifyApplication> {
  const adapter = new FastifyAdapter({
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: config.trustedProxies ?? false,
  });
  const app = await NestFactory.create<NestFastifyApplication>(AppModule.forRoot(config), adapter, {
    logger: createLogger(config),
    abortOnError: false,
  });

  const fastify = app.getHttpAdapter().getInstance();
  fastify.addHook("onSend", createSecurityHeadersHook(config));
  fastify.addHook("onResponse", logResponse);
  await app.register(fastifyCompress, {
    encodings: ["gzip"],
    globalDecompression: false,
    syncThreshold: MAX_SYNC_COMPRESSION_BYTES,
    zlibOptions: { level: zlibConstants.Z_BEST_SPEED },
  });
  await app.register(fastifyCookie);
  await app.register(fastifyMultipart);
  if (config.corsOrigins.length > 0) {
    app.enableCors({
      origin: config.corsOrigins,
      methods: ["GET", "POST", "PUT", "PATCH", "DELETE"],
    });
  }
  return app;
}
