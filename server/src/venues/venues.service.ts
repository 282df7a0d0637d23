import { Injectable } from "@nestjs/common";
import type { Locale } from "../database/schema/columns.js";
import { toVenue } from "./venue.mapper.js";
import { VenuesRepository } from "./venues.repository.js";
import type { Venue } from "./venues.schemas.js";

@Injectable()
export class VenuesService {
  constructor(private readonly repository: VenuesRepository) {}

  async listVenues(locale: Locale): Promise<Venue[]> {
    const [venueRows, roomTypeRows, mealRows] = await Promise.all([
      this.repository.listActiveVenues(),
      this.repository.listActiveRoomTypes(),
      this.repository.listScheduledMeals(),
    ]);
    return venueRows.map(venue => {
      const roomTypes = roomTypeRows.filter(row => row.venueId === venue.id);
      const meals = mealRows.filter(row => row.venueId === venue.id).map(row => row.meal);
      return toVenue({ ...venue, roomTypes, meals }, locale);
    });
  }
}
