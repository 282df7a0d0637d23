import { Inject, Injectable } from "@nestjs/common";
import type { Database } from "../database/database.js";
import { DATABASE } from "../database/database.module.js";
import { amenities, type AmenityRow } from "../database/schema/amenities.js";

@Injectable()
export class AmenitiesRepository {
  constructor(@Inject(DATABASE) private readonly database: Database) {}

  listAmenities(): Promise<AmenityRow[]> {
    return this.database.select().from(amenities).orderBy(amenities.createdAt, amenities.id);
  }
}
