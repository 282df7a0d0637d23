import fastifyCompress from "@fastify/compress";
import fastifyCookie from "@fastify/cookie";
import fastifyHelmet from "@fastify/helmet";
import fastifyMultipart from "@fastify/multipart";
import { NestFactory } from "@nestjs/core";
import { FastifyAdapter, type NestFastifyApplication } from "@nestjs/platform-fastify";
import { Logger } from "nestjs-pino";
import { AppModule } from "./app.module.js";
import type { AppConfig } from "./config/app-config.js";

/** File uploads have their own limits. */
const MAX_BODY_BYTES = 256 * 1024;

/** Builds the application without listening. Entry points differ only in `config`. */
export async function createApp(config: AppConfig): Promise<NestFastifyApplication> {
  const adapter = new FastifyAdapter({
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: config.trustedProxies ?? false,
  });
  const app = await NestFactory.create<NestFastifyApplication>(AppModule.forRoot(config), adapter, {
    bufferLogs: true,
    abortOnError: false,
  });
  app.useLogger(app.get(Logger));

  const isHttps = config.publicUrl.startsWith("https:");
  await app.register(fastifyHelmet, {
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
  await app.register(fastifyCompress, { encodings: ["gzip"], globalDecompression: false });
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
