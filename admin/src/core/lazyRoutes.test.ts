import { createMemoryRouter } from "react-router";
import { expect, it } from "vitest";
import { createLazyPage } from "./lazyRoutes";

it("passes a failed import to the route's error element", async () => {
  const error = new TypeError("Failed to fetch dynamically imported module");
  const router = createMemoryRouter([
    { path: "/" },
    { id: "team", path: "/team", lazy: createLazyPage(() => Promise.reject(error)) },
  ]);

  await router.navigate("/team");

  expect(router.state.errors).toEqual({ team: error });
});
