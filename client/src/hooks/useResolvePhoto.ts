import type { Photo, PhotoSize } from "@meltem/api-client";
import type { PictureSource } from "@/ui/components/Picture";
import { useServices } from "./useServices";

type ResolvePhoto = (photo: Photo | undefined, size?: PhotoSize) => PictureSource;

/** Returns a function that turns a photo, whose URLs are relative to the API, into `Picture` props. */
export function useResolvePhoto(): ResolvePhoto {
  const { apiUrl } = useServices();

  return (photo, size = "list") => {
    if (!photo) return { source: undefined };
    const { url, listUrl, thumbhash } = photo;
    if (size === "list") return { source: apiUrl + listUrl, thumbhash };
    return { source: apiUrl + url, fallbackSource: apiUrl + listUrl, thumbhash };
  };
}
