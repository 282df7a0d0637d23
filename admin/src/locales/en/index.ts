import { catalogueLabels } from "@meltem/api-client/labels/en";
import { amenities } from "./amenities";
import { articles } from "./articles";
import { audit } from "./audit";
import { availability } from "./availability";
import { bookings } from "./bookings";
import { checkIn } from "./checkIn";
import { common } from "./common";
import { content } from "./content";
import { destination } from "./destination";
import { enquiries } from "./enquiries";
import { errors } from "./errors";
import { events } from "./events";
import { forms } from "./forms";
import { location } from "./location";
import { photos } from "./photos";
import { programmes } from "./programmes";
import { rooms } from "./rooms";
import { sessions } from "./sessions";
import { shell } from "./shell";
import { signIn } from "./signIn";
import { siteMap } from "./siteMap";
import { tables } from "./tables";
import { team } from "./team";
import { today } from "./today";
import { venues } from "./venues";

export const en = {
  amenities,
  articles,
  audit,
  availability,
  bookings,
  catalogue: catalogueLabels,
  checkIn,
  common,
  content,
  destination,
  enquiries,
  errors,
  events,
  forms,
  location,
  photos,
  programmes,
  rooms,
  sessions,
  shell,
  signIn,
  siteMap,
  tables,
  team,
  today,
  venues,
};
