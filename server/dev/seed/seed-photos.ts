import { randomUUID } from "node:crypto";
import { readdir, readFile } from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";
import { resolveServerPath } from "../../src/config/server-path.js";
import type { Executor } from "../../src/database/database.js";
import type { PhotoReference } from "../../src/database/schema/columns.js";
import { photos } from "../../src/database/schema/photos.js";
import { type EncodedPhoto, encodePreviews } from "../../src/photos/encode-photo.js";

const PHOTOS_DIRECTORY = resolveServerPath("dev/photos");

interface Illustration extends EncodedPhoto {
  id: string;
  name: string;
}

export async function readIllustrations(): Promise<Illustration[]> {
  const fileNames = await readdir(PHOTOS_DIRECTORY);
  return Promise.all(fileNames.filter(name => name.endsWith(".webp")).map(readIllustration));
}

/** The file is already a WebP within the full size, so it is stored without re-encoding. */
async function readIllustration(fileName: string): Promise<Illustration> {
  const fullImage = await readFile(path.join(PHOTOS_DIRECTORY, fileName));
  const previews = await encodePreviews(sharp(fullImage));
  return { id: randomUUID(), name: path.parse(fileName).name, fullImage, ...previews };
}

/** Returns the stored photos by name. */
export async function seedPhotos(
  transaction: Executor,
  illustrations: Illustration[],
): Promise<Map<string, PhotoReference>> {
  await transaction.insert(photos).values(illustrations);
  return new Map(illustrations.map(({ name, id, thumbhash }) => [name, { id, thumbhash }]));
}
