import { writeFile } from "node:fs/promises";
import { NestFactory } from "@nestjs/core";
import { FastifyAdapter } from "@nestjs/platform-fastify";
import { DocumentBuilder, SwaggerModule } from "@nestjs/swagger";
import { STAFF_COOKIE_NAME } from "../access/access.decorators.js";
import { AppModule } from "../app.module.js";
import { resolveServerPath } from "../config/server-path.js";

// Preview mode reads the routes' metadata without instantiating any provider.
const app = await NestFactory.create(AppModule.forPreview(), new FastifyAdapter(), {
  preview: true,
  logger: ["error"],
});
const options = new DocumentBuilder()
  .setTitle("Meltem API")
  .setVersion("1.0.0")
  .addBearerAuth({ type: "http", bearerFormat: "opaque" })
  .addCookieAuth(STAFF_COOKIE_NAME)
  .build();
const document = SwaggerModule.createDocument(app, options, {
  operationIdFactory: (_controllerName, methodName) => methodName,
});
await writeFile(resolveServerPath("openapi.json"), `${JSON.stringify(document, null, 2)}\n`);
