import { Inject, Injectable } from "@nestjs/common";
import { eq } from "drizzle-orm";
import { type Database, type Executor, getOnlyRow } from "../database/database.js";
import { BROWSING_DATABASE } from "../database/database.module.js";
import { amenities, type AmenityRow } from "../database/schema/amenities.js";

@Injectable()
export class AmenitiesRepository {
  constructor(@Inject(BROWSING_DATABASE) private readonly database: Database) {}

  listAmenities(): Promise<AmenityRow[]> {
    return this.database.select().from(amenities).orderBy(amenities.createdAt, amenities.id);
  }

  async lockAmenity(transaction: Executor, id: string): Promise<AmenityRow | undefined> {
    const [row] = await transaction
      .select()
      .from(amenities)
      .where(eq(amenities.id, id))
      .for("update");
    return row;
  }

  async insertAmenity(
    transaction: Executor,
    values: typeof amenities.$inferInsert,
  ): Promise<AmenityRow> {
    return getOnlyRow(await transaction.insert(amenities).values(values).returning());
  }

  async updateAmenity(
    transaction: Executor,
    id: string,
    values: Partial<AmenityRow>,
  ): Promise<AmenityRow> {
    return getOnlyRow(
      await transaction.update(amenities).set(values).where(eq(amenities.id, id)).returning(),
    );
  }

  async deleteAmenity(transaction: Executor, id: string): Promise<void> {
    await transaction.delete(amenities).where(eq(amenities.id, id));
  }
}
