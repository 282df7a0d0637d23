import { Injectable } from "@nestjs/common";
import { toIstanbulDate } from "../common/istanbul-time.js";
import type { Locale } from "../database/schema/columns.js";
import { toVenue } from "./venue.mapper.js";
import { VenuesRepository } from "./venues.repository.js";
import type { Venue } from "./venues.schemas.js";

@Injectable()
export class VenuesService {
  constructor(private readonly repository: VenuesRepository) {}

  async listVenues(locale: Locale): Promise<Venue[]> {
    const [venueRows, roomTypeRows, mealRows, rateRows] = await Promise.all([
      this.repository.listActiveVenues(),
      this.repository.listActiveRoomTypes(),
      this.repository.listScheduledMeals(),
      this.repository.listLowestRates(toIstanbulDate(new Date())),
    ]);
    return venueRows.map(venue => {
      const roomTypes = roomTypeRows.filter(row => row.venueId === venue.id);
      const meals = mealRows.filter(row => row.venueId === venue.id).map(row => row.meal);
      const lowestRate = rateRows.find(row => row.venueId === venue.id)?.rate ?? null;
      return toVenue({ ...venue, roomTypes, meals, lowestRate }, locale);
    });
  }
}
