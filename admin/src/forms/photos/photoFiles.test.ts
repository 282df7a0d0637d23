import { describe, expect, it } from "vitest";
import { findRejectionReason } from "./photoFiles";

const MAX_BYTES = 15 * 1024 * 1024;

describe("findRejectionReason", () => {
  it("accepts a file of exactly 15 MB as the twentieth photo", () => {
    expect(findRejectionReason({ name: "quay.jpg", size: MAX_BYTES }, 19)).toBeNull();
  });

  it("rejects a file one byte over 15 MB", () => {
    expect(findRejectionReason({ name: "quay.jpg", size: MAX_BYTES + 1 }, 0)).toBe("tooLarge");
  });

  it("rejects a twenty-first photo", () => {
    expect(findRejectionReason({ name: "quay.jpg", size: 1 }, 20)).toBe("tooMany");
  });

  it("rejects a HEIC file by its extension in any case", () => {
    expect(findRejectionReason({ name: "IMG_0042.HEIC", size: 1 }, 0)).toBe("heic");
  });
});
