import sharp, { type Sharp } from "sharp";
import { rgbaToThumbHash } from "thumbhash";
import { ProblemException } from "../common/problem.js";

// Each limits the longer side. ThumbHash accepts at most 100.
const FULL_SIZE_PIXELS = 1920;
const LIST_SIZE_PIXELS = 720;
const THUMBHASH_SIZE_PIXELS = 64;

// Admits a 108-megapixel phone camera, and bounds the memory that a small file can demand.
const MAX_INPUT_PIXEL_COUNT = 110_000_000;
// sharp reports AVIF as `heif`. SVG is left out because its rendering time has no bound.
const ACCEPTED_FORMATS = ["jpeg", "png", "webp", "heif", "gif", "tiff"];
const WEBP_OPTIONS = { quality: 82, effort: 2 };

export interface EncodedPhoto {
  fullImage: Buffer;
  listImage: Buffer;
  thumbhash: string;
}

/** Converts `file` to upright WebP images. sharp copies no metadata, so GPS tags are dropped. */
export async function encodePhoto(file: Buffer): Promise<EncodedPhoto> {
  try {
    const image = await openImage(file);
    const fullImage = await resizeImage(image, FULL_SIZE_PIXELS).webp(WEBP_OPTIONS).toBuffer();
    return { fullImage, ...(await encodePreviews(image)) };
  } catch (error) {
    throw new ProblemException("invalid_image", `file is not a readable photo (${String(error)})`);
  }
}

export async function encodePreviews(image: Sharp): Promise<Omit<EncodedPhoto, "fullImage">> {
  const [listImage, thumbhash] = await Promise.all([
    resizeImage(image, LIST_SIZE_PIXELS).webp(WEBP_OPTIONS).toBuffer(),
    computeThumbhash(image),
  ]);
  return { listImage, thumbhash };
}

async function openImage(file: Buffer): Promise<Sharp> {
  const image = sharp(file, {
    autoOrient: true,
    // Some phone cameras write JPEGs that decode correctly but raise a warning.
    failOn: "error",
    limitInputPixels: MAX_INPUT_PIXEL_COUNT,
  });
  const { format } = await image.metadata();
  if (!ACCEPTED_FORMATS.includes(format)) {
    throw new Error(`format must be one of ${ACCEPTED_FORMATS.join(", ")}, received ${format}`);
  }
  return image;
}

function resizeImage(image: Sharp, sizePixels: number): Sharp {
  return image.clone().resize(sizePixels, sizePixels, { fit: "inside", withoutEnlargement: true });
}

async function computeThumbhash(image: Sharp): Promise<string> {
  const { data, info } = await resizeImage(image, THUMBHASH_SIZE_PIXELS)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString("base64");
}
