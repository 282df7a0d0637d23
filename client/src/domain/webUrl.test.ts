import { isWebUrl } from "./webUrl";

test.each(["https://example.com/a?b=c", "http://example.com", "HTTPS://EXAMPLE.COM"])(
  "%s is a web URL",
  url => {
    expect(isWebUrl(url)).toBe(true);
  },
);

test.each([
  "tel:+902520000000",
  "meltem://bookings",
  "intent://x#https://example.com",
  "/about",
  "https://",
  "",
])("%j is not a web URL", url => {
  expect(isWebUrl(url)).toBe(false);
});
