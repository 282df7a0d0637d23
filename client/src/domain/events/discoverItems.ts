import type { Article } from "@meltem/api-client";
import type { EventListing } from "./listings";

export const DISCOVER_GROUPS = ["transfer", "trip", "guide"] as const;
export type DiscoverGroup = (typeof DISCOVER_GROUPS)[number];

export type DiscoverItem =
  | { type: "heading"; id: DiscoverGroup }
  | { type: "boat"; id: string; listing: EventListing }
  | { type: "article"; id: string; article: Article };

function listGroupItems(
  group: DiscoverGroup,
  listings: EventListing[],
  articles: Article[],
): DiscoverItem[] {
  if (group === "guide")
    return articles.map(article => ({ type: "article", id: article.id, article }));
  return listings
    .filter(({ event }) => event.boat?.type === group)
    .map(listing => ({ type: "boat", id: listing.id, listing }));
}

/** Each selected group that has content, under its heading. No `selectedGroups` means all of them. */
export function listDiscoverItems(
  listings: EventListing[],
  articles: Article[],
  selectedGroups: DiscoverGroup[],
): DiscoverItem[] {
  const groups = DISCOVER_GROUPS.filter(
    group => selectedGroups.length === 0 || selectedGroups.includes(group),
  );

  return groups.flatMap<DiscoverItem>(group => {
    const items = listGroupItems(group, listings, articles);
    return items.length > 0 ? [{ type: "heading", id: group }, ...items] : [];
  });
}
