import { randomUUID } from "node:crypto";
import sharp from "sharp";
import { thumbHashToAverageRGBA } from "thumbhash";
import { describe, expect, it } from "vitest";
import { auditEntries } from "../../src/database/schema/audit.js";
import { photos } from "../../src/database/schema/photos.js";
import type { StaffRole } from "../../src/database/schema/staff.js";
import { PhotosService } from "../../src/photos/photos.service.js";
import { createStaff } from "../support/principals.js";
import { setUpTestServer } from "../support/test-server.js";

const server = setUpTestServer();

function createImage(width = 60, height = 40) {
  return sharp({ create: { width, height, channels: 3, background: "red" } });
}

async function uploadPhoto(file: Buffer, role: StaffRole = "manager") {
  const { client } = await createStaff(server, role);
  return client.post("/staff/photos").attach("file", file, "photo.jpg");
}

async function createPhoto(image = createImage().jpeg()) {
  const response = await uploadPhoto(await image.toBuffer());
  expect(response.status).toBe(201);
  return response.body;
}

async function fetchMetadata(url: string) {
  const response = await server.createClient().get(url).expect(200);
  return sharp(response.body).metadata();
}

describe("POST /staff/photos", () => {
  it("stores a large photo as WebP in the full and list sizes", async () => {
    const photo = await createPhoto(createImage(3000, 2000).jpeg());

    expect(await fetchMetadata(photo.url)).toMatchObject({
      format: "webp",
      width: 1920,
      height: 1280,
    });
    expect(await fetchMetadata(photo.listUrl)).toMatchObject({
      format: "webp",
      width: 720,
      height: 480,
    });
  });

  it("does not enlarge a small photo", async () => {
    const photo = await createPhoto(createImage(60, 40).png());

    expect(await fetchMetadata(photo.url)).toMatchObject({ width: 60, height: 40 });
  });

  it("rotates a photo by its EXIF orientation", async () => {
    const photo = await createPhoto(createImage(60, 40).withMetadata({ orientation: 6 }).jpeg());

    expect(await fetchMetadata(photo.url)).toMatchObject({ width: 40, height: 60 });
  });

  it("removes the GPS position from both sizes", async () => {
    const exif = { IFD3: { GPSLatitudeRef: "N", GPSLatitude: "37/1 6/1 14/1" } };

    const photo = await createPhoto(createImage().withExif(exif).jpeg());

    expect((await fetchMetadata(photo.url)).exif).toBeUndefined();
    expect((await fetchMetadata(photo.listUrl)).exif).toBeUndefined();
  });

  it.each([
    ["an RGB JPEG", createImage().jpeg(), { r: 1, g: 0 }],
    ["a 16-bit PNG", createImage().toColourspace("rgb16").png(), { r: 1, g: 0 }],
    ["a greyscale PNG", createImage().toColourspace("b-w").png(), { r: 0.5, g: 0.5 }],
  ])("computes a thumbhash in the colour of %s", async (_, image, expectedColour) => {
    const photo = await createPhoto(image);

    const colour = thumbHashToAverageRGBA(Buffer.from(photo.thumbhash, "base64"));
    expect(colour.r).toBeCloseTo(expectedColour.r, 1);
    expect(colour.g).toBeCloseTo(expectedColour.g, 1);
  });

  it("accepts the JPEG of a 200-megapixel camera", async () => {
    const photo = await createPhoto(createImage(16_320, 12_240).jpeg({ optimiseCoding: false }));

    expect(await fetchMetadata(photo.url)).toMatchObject({ width: 1920, height: 1440 });
  });

  it("names the cause for a JPEG that declares too many pixels", async () => {
    const file = await createImage().jpeg().toBuffer();
    const frameHeaderOffset = file.indexOf("ffc0", 0, "hex");
    file.writeUInt16BE(20_000, frameHeaderOffset + 5);
    file.writeUInt16BE(20_000, frameHeaderOffset + 7);

    const { body } = await uploadPhoto(file);

    expect(body).toMatchObject({ code: "invalid_image", reason: "too_many_pixels" });
  });

  it("records the upload in the audit log", async () => {
    const photo = await createPhoto();

    expect(await server.database.select().from(auditEntries)).toMatchObject([
      { action: "create", entityType: "photo", entityId: photo.id },
    ]);
  });

  it.each([
    ["an empty file", ""],
    ["a text file", "not a photo"],
    ["an SVG", '<svg xmlns="http://www.w3.org/2000/svg" width="10" height="10"/>'],
  ])("refuses %s and stores nothing", async (_, content) => {
    const response = await uploadPhoto(Buffer.from(content));

    expect(response.body).toMatchObject({ status: 422, code: "invalid_image" });
    expect(await server.database.$count(photos)).toBe(0);
  });

  it("refuses a truncated JPEG", async () => {
    const file = await createImage(800, 600).jpeg().toBuffer();

    const response = await uploadPhoto(file.subarray(0, file.length / 2));

    expect(response.body.code).toBe("invalid_image");
  });

  it("refuses a file over 15 MB", async () => {
    const response = await uploadPhoto(Buffer.alloc(15 * 1024 * 1024 + 1));

    expect(response.body).toMatchObject({ status: 413, code: "payload_too_large" });
  });

  it("refuses door staff", async () => {
    const response = await uploadPhoto(await createImage().jpeg().toBuffer(), "door");

    expect(response.status).toBe(403);
  });
});

describe("GET /photos/:id/:size", () => {
  it("lets any origin load the image and cache it as immutable", async () => {
    const photo = await createPhoto();

    const response = await server.createClient().get(photo.listUrl);

    expect(response.headers).toMatchObject({
      "content-type": "image/webp",
      "cache-control": "public, max-age=31536000, immutable",
      "cross-origin-resource-policy": "cross-origin",
    });
  });

  it("answers an unknown id with a 404 that is not cached", async () => {
    const response = await server.createClient().get(`/photos/${randomUUID()}/full`);

    expect(response.status).toBe(404);
    expect(response.headers["cache-control"]).toBeUndefined();
  });

  it("refuses an unknown size", async () => {
    const response = await server.createClient().get(`/photos/${randomUUID()}/huge`);

    expect(response.status).toBe(400);
  });
});

describe("resolveReferences", () => {
  function resolveReferences(photoIds: string[]) {
    return server.app.get(PhotosService).resolveReferences(server.database, photoIds);
  }

  it("keeps the order of the ids", async () => {
    const first = await createPhoto();
    const second = await createPhoto();

    expect(await resolveReferences([second.id, first.id])).toEqual([
      { id: second.id, thumbhash: second.thumbhash },
      { id: first.id, thumbhash: first.thumbhash },
    ]);
  });

  it("refuses an unknown id", async () => {
    await expect(resolveReferences([randomUUID()])).rejects.toMatchObject({
      code: "invalid_request",
    });
  });
});
