import { createRoomType } from "@dev/mock-server/factories/catalogue";
import { listComparedAmenities } from "./roomTypes";

test("a comparison lists each amenity once, with the differences first", () => {
  const room = createRoomType({ amenities: ["breakfast", "balcony"] });
  const suite = createRoomType({ amenities: ["breakfast", "plungePool"] });

  expect(listComparedAmenities([room, suite])).toEqual(["balcony", "plungePool", "breakfast"]);
});
