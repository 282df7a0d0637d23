/** Twice the longer side that the server stores. */
const MAX_SIDE_PIXELS = 3840;
const JPEG_QUALITY = 0.9;

/** Re-encodes a photo, such as that of a 50-megapixel camera, as an upright JPEG of a few MB. */
export async function downscalePhoto(file: File): Promise<File> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, MAX_SIDE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.round(bitmap.width * scale),
    Math.round(bitmap.height * scale),
  );
  const context = canvas.getContext("2d");
  if (!context) throw new Error(`No 2D context for a ${canvas.width}x${canvas.height} canvas`);

  context.imageSmoothingQuality = "high";
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  const blob = await canvas.convertToBlob({ type: "image/jpeg", quality: JPEG_QUALITY });
  return new File([blob], file.name, { type: blob.type });
}
