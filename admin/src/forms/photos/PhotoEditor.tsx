import { FileButton, Text, ThemeIcon, UnstyledButton } from "@mantine/core";
import type { StaffPhoto } from "@meltem/api-client";
import { ImagePlus } from "lucide-react";
import { type DragEvent, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { SectionCard } from "@/components/SectionCard";
import { RESELECTABLE_FILE_INPUT_PROPS } from "../fileInput";
import classes from "./PhotoEditor.module.css";
import { PhotoTile } from "./PhotoTile";
import { UploadFailure, UploadProgress } from "./UploadStatus";
import { usePhotoUploads } from "./usePhotoUploads";

const ACCEPTED_TYPES = "image/jpeg,image/png,image/webp,image/avif,image/gif,image/tiff";

interface PhotoEditorProps {
  form: {
    values: { photos: StaffPhoto[] };
    /** Takes an updater, because the list may change while an upload is in progress. */
    setFieldValue: (path: "photos", updatePhotos: (photos: StaffPhoto[]) => StaffPhoto[]) => void;
  };
}

/** A form section that uploads, orders and removes photos. */
export function PhotoEditor({ form }: PhotoEditorProps): ReactElement {
  const { t } = useTranslation();
  const { photos } = form.values;
  const [draggedPhoto, setDraggedPhoto] = useState<StaffPhoto | null>(null);
  const [isFileOver, setIsFileOver] = useState(false);
  const { pendingUploads, failedUploads, uploadFiles, dismissFailure } = usePhotoUploads(
    photos.length,
    photo => form.setFieldValue("photos", current => [...current, photo]),
  );

  function movePhoto(photo: StaffPhoto, index: number): void {
    form.setFieldValue("photos", current =>
      current.filter(({ id }) => id !== photo.id).toSpliced(index, 0, photo),
    );
  }

  function handleDragOver(event: DragEvent): void {
    event.preventDefault();
    setIsFileOver(event.dataTransfer.types.includes("Files"));
  }

  function handleDrop(event: DragEvent): void {
    event.preventDefault();
    setIsFileOver(false);
    if (event.dataTransfer.files.length > 0) uploadFiles([...event.dataTransfer.files]);
  }

  return (
    <SectionCard title={t("photos.title")} description={t("photos.description")}>
      <ul
        className={classes.grid}
        onDragOver={handleDragOver}
        onDragLeave={() => setIsFileOver(false)}
        onDrop={handleDrop}
      >
        {photos.map((photo, index) => (
          <li
            key={photo.id}
            className={classes.photo}
            data-dragged={photo.id === draggedPhoto?.id || undefined}
            draggable
            onDragStart={() => setDraggedPhoto(photo)}
            onDragEnter={() => draggedPhoto && movePhoto(draggedPhoto, index)}
            onDragEnd={() => setDraggedPhoto(null)}
          >
            <PhotoTile
              photo={photo}
              index={index}
              isLast={index === photos.length - 1}
              onMove={targetIndex => movePhoto(photo, targetIndex)}
              onRemove={() =>
                form.setFieldValue("photos", current => current.filter(({ id }) => id !== photo.id))
              }
            />
          </li>
        ))}
        {pendingUploads.map(upload => (
          <UploadProgress key={upload.id} upload={upload} />
        ))}
        <li className={classes.addItem}>
          <FileButton
            multiple
            accept={ACCEPTED_TYPES}
            inputProps={RESELECTABLE_FILE_INPUT_PROPS}
            onChange={uploadFiles}
          >
            {buttonProps => (
              <UnstyledButton
                {...buttonProps}
                className={classes.addButton}
                data-active={isFileOver || undefined}
              >
                <ThemeIcon mb={4}>
                  <ImagePlus size={20} />
                </ThemeIcon>
                <Text span size="sm" fw={600}>
                  {t("photos.add")}
                </Text>
                <Text span size="xs" c="dimmed">
                  {t("photos.hint")}
                </Text>
              </UnstyledButton>
            )}
          </FileButton>
        </li>
      </ul>
      {failedUploads.map(upload => (
        <UploadFailure
          key={upload.id}
          upload={upload}
          onDismiss={() => dismissFailure(upload.id)}
          onRetry={() => {
            dismissFailure(upload.id);
            uploadFiles([upload.file]);
          }}
        />
      ))}
    </SectionCard>
  );
}
