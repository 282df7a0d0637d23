import { describe, expect, it } from "vitest";
import { createProblemError } from "@/core/testFactories";
import { classifyUploadError, findRejectionReason } from "./photoFiles";

const MAX_BYTES = 15 * 1024 * 1024;
const PNG_FILE = { name: "quay.png", type: "image/png", size: MAX_BYTES };

describe("findRejectionReason", () => {
  it("accepts a file of exactly 15 MB as the twentieth photo", () => {
    expect(findRejectionReason(PNG_FILE, 19)).toBeNull();
  });

  it("rejects a PNG one byte over 15 MB", () => {
    expect(findRejectionReason({ ...PNG_FILE, size: MAX_BYTES + 1 }, 0)).toBe("tooLarge");
  });

  it("accepts a JPEG over 15 MB", () => {
    const file = { name: "quay.jpg", type: "image/jpeg", size: MAX_BYTES + 1 };

    expect(findRejectionReason(file, 0)).toBeNull();
  });

  it("rejects a twenty-first photo", () => {
    expect(findRejectionReason(PNG_FILE, 20)).toBe("tooMany");
  });

  it("rejects a HEIC file by its extension in any case", () => {
    expect(findRejectionReason({ name: "IMG_0042.HEIC", type: "", size: 1 }, 0)).toBe("heic");
  });
});

describe("classifyUploadError", () => {
  it.each([
    [{ code: "invalid_image", reason: "heic" }, "heic"],
    [{ code: "invalid_image", reason: "too_many_pixels" }, "tooManyPixels"],
    [{ code: "invalid_image" }, "unreadable"],
    [{ code: "internal_error" }, null],
  ])("classifies the problem %j as %s", (problem, expectedReason) => {
    expect(classifyUploadError(createProblemError(problem))).toBe(expectedReason);
  });

  it("classifies the browser's decoding error as unreadable", () => {
    expect(classifyUploadError(new DOMException("", "InvalidStateError"))).toBe("unreadable");
  });
});
