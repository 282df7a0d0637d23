import { randomId } from "@mantine/hooks";
import { type StaffPhoto, uploadPhoto } from "@meltem/api-client";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { describeError } from "@/core/problems";
import { useUnsavedChangesGuard } from "@/hooks/unsavedChanges";
import { UPLOAD_TIMEOUT_MS } from "../fileInput";
import { downscalePhoto } from "./downscalePhoto";
import {
  classifyUploadError,
  findRejectionReason,
  MAX_PHOTO_BYTES,
  MAX_PHOTO_COUNT,
  MAX_PHOTO_MEGABYTES,
  PHOTO_UPLOAD_MUTATION_KEY,
  type RejectionReason,
} from "./photoFiles";

export interface PendingUpload {
  id: string;
  file: File;
  percent: number;
}

export interface FailedUpload {
  id: string;
  file: File;
  message: string;
  isRetryable: boolean;
}

interface PhotoUploads {
  pendingUploads: PendingUpload[];
  failedUploads: FailedUpload[];
  uploadFiles: (files: File[]) => void;
  dismissFailure: (id: string) => void;
}

export function usePhotoUploads(
  photoCount: number,
  onUpload: (photo: StaffPhoto) => void,
): PhotoUploads {
  const { t } = useTranslation();
  const [pendingUploads, setPendingUploads] = useState<PendingUpload[]>([]);
  const [failedUploads, setFailedUploads] = useState<FailedUpload[]>([]);
  useUnsavedChangesGuard(() => pendingUploads.length > 0);

  const mutation = useMutation({
    mutationKey: PHOTO_UPLOAD_MUTATION_KEY,
    // Sequential, so that the photos keep the order in which they were chosen.
    mutationFn: async (uploads: PendingUpload[]) => {
      for (const upload of uploads) await sendUpload(upload);
    },
  });

  async function sendUpload({ id, file }: PendingUpload): Promise<void> {
    try {
      const { data } = await uploadPhoto({
        body: { file: file.size > MAX_PHOTO_BYTES ? await downscalePhoto(file) : file },
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: ({ progress = 0 }) => setPercent(id, Math.floor(progress * 100)),
      });
      onUpload(data);
    } catch (error) {
      const reason = classifyUploadError(error);
      if (reason) rejectFile(file, reason);
      else addFailure(file, describeError(error), true);
    }
    setPendingUploads(uploads => uploads.filter(upload => upload.id !== id));
  }

  function setPercent(id: string, percent: number): void {
    setPendingUploads(uploads =>
      uploads.map(upload => (upload.id === id ? { ...upload, percent } : upload)),
    );
  }

  function addFailure(file: File, message: string, isRetryable: boolean): void {
    const failure = { id: randomId(), file, message, isRetryable };
    setFailedUploads(failures => [...failures, failure]);
  }

  function rejectFile(file: File, reason: RejectionReason): void {
    const limits = { maxCount: MAX_PHOTO_COUNT, megabytes: MAX_PHOTO_MEGABYTES };
    addFailure(file, t(`photos.rejections.${reason}`, limits), false);
  }

  function uploadFiles(files: File[]): void {
    const newUploads: PendingUpload[] = [];
    for (const file of files) {
      const reason = findRejectionReason(
        file,
        photoCount + pendingUploads.length + newUploads.length,
      );
      if (reason) rejectFile(file, reason);
      else newUploads.push({ id: randomId(), file, percent: 0 });
    }
    setPendingUploads(uploads => [...uploads, ...newUploads]);
    mutation.mutate(newUploads);
  }

  function dismissFailure(id: string): void {
    setFailedUploads(failures => failures.filter(failure => failure.id !== id));
  }

  return { pendingUploads, failedUploads, uploadFiles, dismissFailure };
}
