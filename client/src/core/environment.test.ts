import { parseEnvironment } from "./environment";

test.each(["http://api.example.com", "api.example.com", "", undefined])(
  "the API address %j is refused with the variable's name",
  url => {
    expect(() => parseEnvironment({ EXPO_PUBLIC_API_URL: url })).toThrow(
      /Expected an https URL.*EXPO_PUBLIC_API_URL/s,
    );
  },
);

test("an https API address loses its trailing slash", () => {
  const environment = parseEnvironment({ EXPO_PUBLIC_API_URL: "https://api.example.com/" });

  expect(environment.EXPO_PUBLIC_API_URL).toBe("https://api.example.com");
});

test.each(["", undefined])("the Sentry DSN %j turns crash reports off", dsn => {
  const environment = parseEnvironment({
    EXPO_PUBLIC_API_URL: "https://api.example.com",
    EXPO_PUBLIC_SENTRY_DSN: dsn,
  });

  expect(environment.EXPO_PUBLIC_SENTRY_DSN).toBeUndefined();
});

test("a Sentry DSN without https is refused", () => {
  const variables = {
    EXPO_PUBLIC_API_URL: "https://api.example.com",
    EXPO_PUBLIC_SENTRY_DSN: "http://key@sentry.example.com/1",
  };

  expect(() => parseEnvironment(variables)).toThrow(/Expected an https URL.*SENTRY_DSN/s);
});
