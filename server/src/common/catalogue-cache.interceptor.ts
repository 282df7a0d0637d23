import { hash } from "node:crypto";
import { promisify } from "node:util";
import { gzip } from "node:zlib";
import {
  type CallHandler,
  type ExecutionContext,
  HttpStatus,
  Injectable,
  type NestInterceptor,
} from "@nestjs/common";
import { ConfigService } from "@nestjs/config";
import type { FastifyReply, FastifyRequest } from "fastify";
import { LRUCache } from "lru-cache";
import Negotiator from "negotiator";
import { firstValueFrom, type Observable, of } from "rxjs";
import type { AppConfig } from "../config/app-config.js";
import { getRequestLocale } from "./locale.js";

const MAX_ENTRY_COUNT = 32;
const compressWithGzip = promisify(gzip);

interface CachedBody {
  json: Buffer;
  gzippedJson: Buffer;
  etag: string;
}

/** Keeps a route's serialised and compressed body per locale. Concurrent misses share one query. */
@Injectable()
export class CatalogueCacheInterceptor implements NestInterceptor {
  private readonly cache: LRUCache<string, CachedBody, CallHandler>;

  constructor(config: ConfigService<AppConfig, true>) {
    this.cache = new LRUCache({
      max: MAX_ENTRY_COUNT,
      ttl: config.get("catalogueCacheTtlMs", { infer: true }),
      fetchMethod: (_key, staleBody, { context }) => loadBody(context, staleBody),
    });
  }

  async intercept(context: ExecutionContext, next: CallHandler): Promise<Observable<unknown>> {
    const request = context.switchToHttp().getRequest<FastifyRequest>();
    const reply = context.switchToHttp().getResponse<FastifyReply>();
    const locale = getRequestLocale(request);
    const body = await this.cache.forceFetch(`${locale} ${request.routeOptions.url}`, {
      context: next,
    });

    reply.headers({
      "cache-control": "public, no-cache",
      "content-language": locale,
      "content-type": "application/json; charset=utf-8",
      etag: body.etag,
      vary: "Accept-Language, Accept-Encoding, Origin",
    });
    if (request.headers["if-none-match"]?.includes(body.etag)) {
      reply.status(HttpStatus.NOT_MODIFIED);
      return of(undefined);
    }
    if (new Negotiator(request).encoding(["gzip"])) {
      reply.header("content-encoding", "gzip");
      return of(body.gzippedJson);
    }
    return of(body.json);
  }
}

async function loadBody(handler: CallHandler, staleBody?: CachedBody): Promise<CachedBody> {
  const json = Buffer.from(JSON.stringify(await firstValueFrom(handler.handle())));
  const etag = `W/"${hash("sha1", json, "base64url")}"`;
  if (etag === staleBody?.etag) {
    return staleBody;
  }
  return { json, gzippedJson: await compressWithGzip(json), etag };
}
