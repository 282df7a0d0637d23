import { Inject, Injectable } from "@nestjs/common";
import type { Database } from "../database/database.js";
import { DATABASE } from "../database/database.module.js";
import { destination, type DestinationRow } from "../database/schema/destination.js";

@Injectable()
export class DestinationRepository {
  constructor(@Inject(DATABASE) private readonly database: Database) {}

  async findDestination(): Promise<DestinationRow | undefined> {
    const [row] = await this.database.select().from(destination);
    return row;
  }
}
