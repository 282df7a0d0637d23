import type { Photo } from "@meltem/api-client";
import { useTranslation } from "react-i18next";
import type { GalleryPhoto } from "@/ui/components/PhotoGallery";
import { useResolvePhoto } from "./useResolvePhoto";

/** The `photos` of a `HeroScreen`. Screen readers announce `name` and each photo's position. */
export function useGalleryPhotos(photos: Photo[], name: string): GalleryPhoto[] {
  const { t } = useTranslation();
  const resolvePhoto = useResolvePhoto();

  return photos.map((photo, index) => ({
    ...resolvePhoto(photo, "full"),
    alt: t("venue.photo", { name, number: index + 1, total: photos.length }),
  }));
}
