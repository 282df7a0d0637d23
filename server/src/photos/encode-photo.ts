import sharp, { type Metadata, type Sharp } from "sharp";
import { rgbaToThumbHash } from "thumbhash";
import { ProblemException } from "../common/problem.js";

// Each limits the longer side. ThumbHash accepts at most 100.
const FULL_SIZE_PIXELS = 1920;
const LIST_SIZE_PIXELS = 720;
const THUMBHASH_SIZE_PIXELS = 64;

// These bound the memory that a small file can demand. A baseline JPEG, which is what a
// 200-megapixel phone camera writes, is decoded in strips and so needs far less.
const MAX_PIXEL_COUNT = 110_000_000;
const MAX_BASELINE_JPEG_PIXEL_COUNT = 210_000_000;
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
    if (error instanceof ProblemException) {
      throw error;
    }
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
    // `assertSupported` applies the limit, which depends on the format.
    limitInputPixels: false,
  });
  assertSupported(await image.metadata());
  return image;
}

function assertSupported({ format, compression, isProgressive, width, height }: Metadata): void {
  if (!ACCEPTED_FORMATS.includes(format)) {
    throw new ProblemException(
      "invalid_image",
      `format must be one of ${ACCEPTED_FORMATS.join(", ")}, received ${format}`,
    );
  }
  if (compression === "hevc") {
    throw new ProblemException("invalid_image", "file is a HEIC photo, which sharp cannot decode", {
      reason: "heic",
    });
  }
  const maxPixelCount =
    format === "jpeg" && !isProgressive ? MAX_BASELINE_JPEG_PIXEL_COUNT : MAX_PIXEL_COUNT;
  if (width * height > maxPixelCount) {
    throw new ProblemException(
      "invalid_image",
      `file must have at most ${maxPixelCount} pixels, received ${width}x${height}`,
      { reason: "too_many_pixels" },
    );
  }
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
