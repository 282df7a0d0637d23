import type { Venue } from "@meltem/api-client";
import { addDays, getIstanbulDate } from "@/domain/time";
import {
  createAmenity,
  createArticle,
  createDailyHours,
  createEvent,
  createHotel,
  createPhoto,
  createProgramme,
  createRoomType,
  createVenue,
} from "../factories/catalogue";
import type { MockState } from "../state";

function createVenuesWithoutEvents(): Venue[] {
  const suite = createRoomType({
    kind: "suite",
    name: "Harbour Suite",
    description: "A bedroom and a sitting room, both facing the sea.",
    maxGuests: 4,
    sizeM2: 64,
    nightlyRate: "18500.00",
    photos: [createPhoto("suite-sea-view")],
  });

  return [
    createHotel({ featured: true, roomTypes: [createRoomType(), suite] }),
    createVenue({
      type: "cafe",
      name: "Köpük",
      description: "Turkish coffee brewed on hot sand.",
      category: ["coffee"],
      bookable: false,
      openingHours: createDailyHours("08:00", "01:00"),
      photos: [createPhoto("turkish-coffee")],
    }),
    createVenue({
      type: "shop",
      name: "Keten",
      description: "Linen shirts and dresses, woven on the Aegean.",
      category: ["fashion"],
      bookable: false,
      photos: [createPhoto("menswear-linen")],
    }),
    createVenue({
      type: "residence",
      name: "Zeytin Villas",
      description: "Stone villas in the olive grove above the marina.",
      bookable: false,
      residence: { sizeM2: 240, bedrooms: 4, bathrooms: 3, features: ["Private pool"] },
      photos: [createPhoto("residence-villa")],
    }),
  ];
}

export function seedCatalogue(state: MockState, now: Date): void {
  const today = getIstanbulDate(now);
  const regatta = createProgramme({ startDate: today, endDate: addDays(today, 2) });
  const features: Venue["features"] = ["childFriendly", "stepFree"];
  const restaurant = createVenue({ features, cuisine: ["seafood"], priceLevel: 3, featured: true });
  const workshop = createVenue({
    type: "family",
    name: "Minik Atölye",
    description: "A pottery studio for children.",
    category: ["workshop"],
    features,
    photos: [createPhoto("ceramics-shop")],
  });
  const pier = createVenue({
    type: "boat",
    name: "Ferry Pier",
    description: "Transfers and boat trips leave from here.",
    features,
    photos: [createPhoto("sea-taxi")],
  });

  state.venues = [restaurant, workshop, pier, ...createVenuesWithoutEvents()];
  state.programmes = [regatta];
  state.amenities = [createAmenity()];
  state.articles = [createArticle()];
  state.events = [
    createEvent({ venueId: restaurant.id, programmeId: regatta.id, programme: regatta.title }),
    createEvent({
      venueId: workshop.id,
      category: "kids",
      title: "Paint a Clay Fish",
      description: "Shape and paint a fish to take home.",
      ageMin: 4,
      ageMax: 10,
      photos: [createPhoto("kids-pottery-workshop")],
    }),
    createEvent({
      venueId: workshop.id,
      kind: "package",
      category: null,
      title: "Kites and a Picnic",
      description: "Build a kite together, then fly it from the lawn.",
      items: ["A kite for each child", "A picnic basket"],
      photos: [createPhoto("family-picnic")],
    }),
    createEvent({
      venueId: pier.id,
      kind: "boat",
      category: null,
      title: "Three Coves by Gulet",
      description: "A slow sail with three swimming stops.",
      boat: { type: "trip", boardingMinutes: 15, stepFreeBoarding: true },
      photos: [createPhoto("gulet-cove")],
    }),
  ];
}
