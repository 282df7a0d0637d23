import { Global, Inject, Module, type OnApplicationShutdown } from "@nestjs/common";
import { ConfigService } from "@nestjs/config";
import type { AppConfig } from "../config/app-config.js";
import { createDatabase, type Database } from "./database.js";

export const DATABASE = Symbol("DATABASE");
/** The same database through a pool of its own, so that public reads never queue behind bookings. */
export const BROWSING_DATABASE = Symbol("BROWSING_DATABASE");

@Global()
@Module({
  providers: [
    {
      provide: DATABASE,
      inject: [ConfigService],
      useFactory: (config: ConfigService<AppConfig, true>) =>
        createDatabase(
          config.get("databaseUrl", { infer: true }),
          config.get("databasePoolSize", { infer: true }),
        ),
    },
    {
      provide: BROWSING_DATABASE,
      inject: [ConfigService],
      useFactory: (config: ConfigService<AppConfig, true>) =>
        createDatabase(
          config.get("databaseUrl", { infer: true }),
          config.get("browsingPoolSize", { infer: true }),
        ),
    },
  ],
  exports: [DATABASE, BROWSING_DATABASE],
})
export class DatabaseModule implements OnApplicationShutdown {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    @Inject(BROWSING_DATABASE) private readonly browsingDatabase: Database,
  ) {}

  async onApplicationShutdown(): Promise<void> {
    await Promise.all([this.database.$client.end(), this.browsingDatabase.$client.end()]);
  }
}
