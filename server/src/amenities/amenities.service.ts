import { Injectable } from "@nestjs/common";
import type { Locale } from "../database/schema/columns.js";
import { toAmenity } from "./amenity.mapper.js";
import { AmenitiesRepository } from "./amenities.repository.js";
import type { Amenity } from "./amenities.schemas.js";

@Injectable()
export class AmenitiesService {
  constructor(private readonly repository: AmenitiesRepository) {}

  async listAmenities(locale: Locale): Promise<Amenity[]> {
    const rows = await this.repository.listAmenities();
    return rows.map(row => toAmenity(row, locale));
  }
}
