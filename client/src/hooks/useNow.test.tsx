import { focusManager } from "@tanstack/react-query";
import { act, renderHook } from "@testing-library/react-native";
import { useNow } from "./useNow";

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-06-12T09:00:45Z") }));
afterEach(() => jest.useRealTimers());

test("the time updates at the start of each minute", () => {
  const { result } = renderHook(useNow);

  act(() => jest.advanceTimersByTime(15_000));
  act(() => jest.advanceTimersByTime(60_000));

  expect(result.current).toEqual(new Date("2027-06-12T09:02:00Z"));
});

test("the time updates when the app returns to the foreground", () => {
  const { result } = renderHook(useNow);
  jest.setSystemTime(new Date("2027-06-12T15:30:00Z"));

  act(() => focusManager.setFocused(true));

  expect(result.current).toEqual(new Date("2027-06-12T15:30:00Z"));
});
