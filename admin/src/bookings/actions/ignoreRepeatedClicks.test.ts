import { expect, it, vi } from "vitest";
import { ignoreRepeatedClicks } from "./ignoreRepeatedClicks";

it.each([
  ["a key press", [0]],
  ["a double click", [1, 2]],
])("calls the handler once for %s", (_, clickCounts) => {
  const onClick = vi.fn();
  const handleClick = ignoreRepeatedClicks(onClick);

  for (const detail of clickCounts) handleClick({ detail });

  expect(onClick).toHaveBeenCalledOnce();
});
