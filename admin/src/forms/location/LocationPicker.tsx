import { SimpleGrid } from "@mantine/core";
import { getMapGraph } from "@meltem/api-client";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BlockSkeleton } from "@/components/BlockSkeleton";
import { MapCanvas } from "@/components/map/MapCanvas";
import { Notice } from "@/components/Notice";
import { QueryView } from "@/components/QueryView";
import type { Coordinates } from "@/domain/map/geometry";
import { getNearestNodeDistance, type ProjectedMap, projectMap } from "@/domain/map/projectedMap";
import type { FormFields } from "../FormFields";
import { NumberField, type NumberValue } from "../ParsedInputs";
import { CoordinateFields } from "./CoordinateFields";

const MAP_HEIGHT = { base: 300, sm: 420 };
/** The distance beyond which a map import's report also lists a pin. */
const MAX_NODE_DISTANCE_METERS = 50;

export interface PositionValues {
  lat: NumberValue;
  lon: NumberValue;
  /** Only what visitors get walking directions to has a level. */
  level?: NumberValue;
}

export function LocationPicker({
  form,
}: {
  form: FormFields & { values: PositionValues };
}): ReactElement {
  const { t } = useTranslation();
  const query = useQuery({
    queryKey: ["mapGraph"],
    queryFn: async () => (await getMapGraph()).data,
    select: projectMap,
  });
  const { lat, lon } = form.values;
  const hasLevel = form.values.level !== undefined;
  const level = typeof form.values.level === "number" ? form.values.level : null;

  function movePin(coordinates: Coordinates): void {
    form.getInputProps("lat").onChange(coordinates.lat);
    form.getInputProps("lon").onChange(coordinates.lon);
  }

  function renderMap(map: ProjectedMap | null): ReactElement {
    if (!map) return <Notice tone="info">{t("location.noMap")}</Notice>;
    const pin =
      typeof lat === "number" && typeof lon === "number" ? map.toPoint({ lat, lon }) : undefined;
    return (
      <>
        <MapCanvas
          map={map}
          label={t("location.pickerLabel")}
          hint={t("location.pickerHint")}
          height={MAP_HEIGHT}
          level={level}
          pin={pin}
          onClick={point => movePin(map.toCoordinates(point))}
        />
        {pin && level !== null && (
          <DistanceWarning meters={getNearestNodeDistance(map, pin, level)} />
        )}
      </>
    );
  }

  return (
    <>
      <SimpleGrid cols={{ base: 1, xs: hasLevel ? 3 : 2 }}>
        <CoordinateFields form={form} onPastePair={movePin} />
        {hasLevel && (
          <NumberField
            label={t("location.level")}
            description={t("location.levelHint")}
            inputMode="text"
            {...form.getInputProps("level")}
          />
        )}
      </SimpleGrid>
      <QueryView query={query} skeleton={<BlockSkeleton h={MAP_HEIGHT} />}>
        {renderMap}
      </QueryView>
    </>
  );
}

function DistanceWarning({ meters }: { meters: number }): ReactNode {
  const { t } = useTranslation();
  if (meters <= MAX_NODE_DISTANCE_METERS) return null;
  return (
    <Notice tone="warning">
      {Number.isFinite(meters)
        ? t("location.farFromPath", { meters: Math.round(meters) })
        : t("location.noPathOnLevel")}
    </Notice>
  );
}
