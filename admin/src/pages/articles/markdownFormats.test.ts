import { describe, expect, it } from "vitest";
import { applyFormat } from "./markdownFormats";

describe("applyFormat", () => {
  it("keeps a selected trailing space outside the markers", () => {
    expect(applyFormat({ text: "the old quay", start: 4, end: 8 }, "bold")).toEqual({
      text: "the **old** quay",
      start: 6,
      end: 9,
    });
  });

  it("puts the caret between the markers when nothing is selected", () => {
    expect(applyFormat({ text: "a ", start: 2, end: 2 }, "italic")).toEqual({
      text: "a **",
      start: 3,
      end: 3,
    });
  });

  it("prefixes every selected line and no other", () => {
    expect(applyFormat({ text: "figs\nolives\ntea", start: 2, end: 12 }, "list").text).toBe(
      "- figs\n- olives\ntea",
    );
  });

  it("removes a prefix that the line already has", () => {
    expect(applyFormat({ text: "## Market", start: 0, end: 0 }, "heading").text).toBe("Market");
  });
});
