import { Injectable } from "@nestjs/common";
import type { Locale } from "../database/schema/columns.js";
import { EMPTY_DESTINATION, toDestination } from "./destination.mapper.js";
import { DestinationRepository } from "./destination.repository.js";
import type { Destination } from "./destination.schemas.js";

@Injectable()
export class DestinationService {
  constructor(private readonly repository: DestinationRepository) {}

  async getDestination(locale: Locale): Promise<Destination> {
    const row = await this.repository.findDestination();
    return row ? toDestination(row, locale) : EMPTY_DESTINATION;
  }
}
