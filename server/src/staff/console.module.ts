import path from "node:path";
import fastifyStatic from "@fastify/static";
import { Module, type OnModuleInit } from "@nestjs/common";
import { HttpAdapterHost } from "@nestjs/core";
import type { FastifyInstance } from "fastify";
import { resolveServerPath } from "../config/server-path.js";

export const CONSOLE_PATH = "/admin";

/** Serves the built staff console. Until it has been built, its paths answer 404. */
@Module({})
export class ConsoleModule implements OnModuleInit {
  constructor(private readonly adapterHost: HttpAdapterHost) {}

  onModuleInit(): void {
    this.adapterHost.httpAdapter
      .getInstance<FastifyInstance>()
      .register(serveConsole, { buildDirectory: resolveServerPath("../admin/dist") });
  }
}

export async function serveConsole(
  fastify: FastifyInstance,
  { buildDirectory }: { buildDirectory: string },
): Promise<void> {
  // Vite puts a content hash in the name of each file in assets/.
  await fastify.register(fastifyStatic, {
    root: path.join(buildDirectory, "assets"),
    prefix: `${CONSOLE_PATH}/assets/`,
    immutable: true,
    maxAge: "1y",
  });
  // Every other path belongs to the console's own router.
  for (const route of [CONSOLE_PATH, `${CONSOLE_PATH}/*`]) {
    fastify.get(route, (_request, reply) =>
      reply.sendFile("index.html", buildDirectory, { immutable: false, maxAge: 0 }),
    );
  }
}
