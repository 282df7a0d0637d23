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
