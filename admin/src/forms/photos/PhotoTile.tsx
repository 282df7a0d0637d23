import { ActionIcon, Badge, Group } from "@mantine/core";
import type { StaffPhoto } from "@meltem/api-client";
import { ArrowLeft, ArrowRight, Trash2 } from "lucide-react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import classes from "./PhotoEditor.module.css";

interface PhotoTileProps {
  photo: StaffPhoto;
  index: number;
  isLast: boolean;
  onMove: (targetIndex: number) => void;
  onRemove: () => void;
}

export function PhotoTile({
  photo,
  index,
  isLast,
  onMove,
  onRemove,
}: PhotoTileProps): ReactElement {
  const { t } = useTranslation();
  const number = index + 1;
  return (
    <>
      <img src={photo.listUrl} alt={t("photos.photo", { number })} draggable={false} />
      {index === 0 && (
        <Badge variant="white" color="gray.9" className={classes.coverBadge}>
          {t("photos.cover")}
        </Badge>
      )}
      <Group gap={0} wrap="nowrap">
        <ActionIcon
          aria-label={t("photos.moveEarlier", { number })}
          disabled={index === 0}
          onClick={() => onMove(index - 1)}
        >
          <ArrowLeft size={18} />
        </ActionIcon>
        <ActionIcon
          aria-label={t("photos.moveLater", { number })}
          disabled={isLast}
          onClick={() => onMove(index + 1)}
        >
          <ArrowRight size={18} />
        </ActionIcon>
        <ActionIcon ml="auto" aria-label={t("photos.remove", { number })} onClick={onRemove}>
          <Trash2 size={18} />
        </ActionIcon>
      </Group>
    </>
  );
}
