import { type DynamicModule, Module } from "@nestjs/common";
import { ConfigModule } from "@nestjs/config";
import { APP_FILTER, APP_PIPE } from "@nestjs/core";
import { ProblemFilter } from "./common/problem.filter.js";
import { validationPipe } from "./common/validation.pipe.js";
import type { AppConfig } from "./config/app-config.js";
import { AccessModule } from "./access/access.module.js";
import { AccountModule } from "./account/account.module.js";
import { AmenitiesModule } from "./amenities/amenities.module.js";
import { ArticlesModule } from "./articles/articles.module.js";
import { AuditModule } from "./audit/audit.module.js";
import { AuthModule } from "./auth/auth.module.js";
import { BookingsModule } from "./bookings/bookings.module.js";
import { DashboardModule } from "./dashboard/dashboard.module.js";
import { DatabaseModule } from "./database/database.module.js";
import { DestinationModule } from "./destination/destination.module.js";
import { EnquiriesModule } from "./enquiries/enquiries.module.js";
import { EventSessionsModule } from "./event-sessions/event-sessions.module.js";
import { EventsModule } from "./events/events.module.js";
import { HealthModule } from "./health/health.module.js";
import { JobsModule } from "./jobs/jobs.module.js";
import { NotificationsModule } from "./notifications/notifications.module.js";
import { PhotosModule } from "./photos/photos.module.js";
import { PlanModule } from "./plan/plan.module.js";
import { ProgrammesModule } from "./programmes/programmes.module.js";
import { RoomsModule } from "./rooms/rooms.module.js";
import { SiteMapModule } from "./site-map/site-map.module.js";
import { StaffModule } from "./staff/staff.module.js";
import { TablesModule } from "./tables/tables.module.js";
import { VenuesModule } from "./venues/venues.module.js";
import { WaitlistModule } from "./waitlist/waitlist.module.js";

@Module({
  imports: [
    AccessModule,
    AccountModule,
    AmenitiesModule,
    ArticlesModule,
    AuditModule,
    AuthModule,
    BookingsModule,
    DashboardModule,
    DatabaseModule,
    DestinationModule,
    EnquiriesModule,
    EventSessionsModule,
    EventsModule,
    HealthModule,
    JobsModule,
    NotificationsModule,
    PhotosModule,
    PlanModule,
    ProgrammesModule,
    RoomsModule,
    SiteMapModule,
    StaffModule,
    TablesModule,
    VenuesModule,
    WaitlistModule,
  ],
  providers: [
    { provide: APP_FILTER, useClass: ProblemFilter },
    { provide: APP_PIPE, useValue: validationPipe },
  ],
})
export class AppModule {
  static forRoot(config: AppConfig): DynamicModule {
    return {
      module: AppModule,
      imports: [
        ConfigModule.forRoot({
          isGlobal: true,
          ignoreEnvFile: true,
          skipProcessEnv: true,
          load: [() => config],
        }),
      ],
    };
  }

  /** The module graph without configuration values, for generating the OpenAPI file. */
  static forPreview(): DynamicModule {
    return {
      module: AppModule,
      imports: [ConfigModule.forRoot({ isGlobal: true, ignoreEnvFile: true })],
    };
  }
}
