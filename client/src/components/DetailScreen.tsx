import type { Photo } from "@meltem/api-client";
import { useNavigation } from "@react-navigation/native";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useGalleryPhotos } from "@/hooks/useGalleryPhotos";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import { HeroScreen } from "@/ui/components/HeroScreen";
import { StaleDataBanner } from "./StaleDataBanner";

type DetailScreenProps = {
  /** The source of the content. A pull refetches it. */
  query: UseQueryResult;
  title: string;
  photos: Photo[];
  actions: ReactNode;
  footer: ReactNode;
  children: ReactNode;
};

/** The `HeroScreen` of a catalogue item. */
export function DetailScreen({
  query,
  photos,
  children,
  ...props
}: DetailScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const galleryPhotos = useGalleryPhotos(photos, props.title);
  const pullToRefresh = usePullToRefresh(query);

  return (
    <HeroScreen
      {...props}
      backLabel={t("common.back")}
      onBack={navigation.goBack}
      photos={galleryPhotos}
      refreshControl={<RefreshControl {...pullToRefresh} progressViewOffset={insets.top} />}
    >
      <StaleDataBanner query={query} />
      {children}
    </HeroScreen>
  );
}
