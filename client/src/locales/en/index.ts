import { account } from "./account";
import { amenities } from "./amenities";
import { arrival } from "./arrival";
import { article } from "./article";
import { bookings } from "./bookings";
import { catalogue } from "./catalogue";
import { common } from "./common";
import { directions } from "./directions";
import { discover } from "./discover";
import { errors } from "./errors";
import { events } from "./events";
import { explore } from "./explore";
import { family } from "./family";
import { home } from "./home";
import { living } from "./living";
import { map } from "./map";
import { notifications } from "./notifications";
import { plan } from "./plan";
import { privacy } from "./privacy";
import { search } from "./search";
import { signIn } from "./signIn";
import { stay } from "./stay";
import { suggestions } from "./suggestions";
import { tables } from "./tables";
import { venue } from "./venue";

export const en = {
  account,
  amenities,
  arrival,
  article,
  bookings,
  catalogue,
  common,
  directions,
  discover,
  errors,
  events,
  explore,
  family,
  home,
  living,
  map,
  notifications,
  plan,
  privacy,
  search,
  signIn,
  stay,
  suggestions,
  tables,
  venue,
};
