import { createVenue } from "@dev/mock-server/factories/catalogue";
import { listVenues } from "@meltem/api-client";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { NavigationContainer } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { setNetwork, setNow } from "@test/device";
import { pressButton } from "@test/interactions";
import { renderWithProviders } from "@test/renderWithProviders";
import { screen, waitFor } from "@testing-library/react-native";
import { useSetAtom } from "jotai";
import { Text } from "react-native";
import { QueryState } from "./components/QueryState";
import { StaleDataBanner } from "./components/StaleDataBanner";
import { localeAtom } from "./state/locale";
import { Button } from "./ui/components/Button";

function FirstVenue({ scope }) {
  const setLocale = useSetAtom(localeAtom);
  const query = useQuery({ queryKey: [scope], queryFn: async () => (await listVenues()).data });

  return (
    <QueryState query={query} skeleton={<Text>Skeleton</Text>}>
      {venues => (
        <>
          <StaleDataBanner query={query} />
          <Text>{venues[0].name}</Text>
          <Button label="Türkçe" onPress={() => setLocale("tr")} />
        </>
      )}
    </QueryState>
  );
}

function renderVenue({
  scope = "catalogue",
  fault = null,
  network = "online",
  description = "",
} = {}) {
  const state = { fault, venues: [createVenue({ name: "Avlu", description })] };
  return renderWithProviders(
    <NavigationContainer>
      <FirstVenue scope={scope} />
    </NavigationContainer>,
    { state, network },
  );
}

async function renderLoadedVenue(options = {}) {
  const app = await renderVenue(options);
  await screen.findByText("Avlu");
  return app;
}

describe("with nothing cached", () => {
  test("a pending request shows the skeleton", async () => {
    await renderVenue({ fault: { code: "timeout" } });

    expect(screen.getByText("Skeleton")).toBeOnTheScreen();
  });

  test("a failed request loads on retry", async () => {
    const { server } = await renderVenue({ fault: { code: "internal_error" } });
    await screen.findByText(/went wrong on our side/);
    server.state.fault = null;

    await pressButton("Try again");

    expect(await screen.findByText("Avlu")).toBeOnTheScreen();
  });

  test("an offline launch says that the phone is offline", async () => {
    await renderVenue({ network: "offline" });

    expect(screen.getByRole("heading", { name: "You’re offline" })).toBeOnTheScreen();
  });

  test("unknown reachability loads the content without a banner", async () => {
    await renderLoadedVenue({ network: "reachabilityUnknown" });

    expect(screen.queryByRole("status")).not.toBeOnTheScreen();
  });
});

describe("with cached content", () => {
  test("a repeat launch renders it without waiting for a response", async () => {
    const { server, restartApp } = await renderLoadedVenue();
    server.state.fault = { code: "timeout" };

    await restartApp();

    expect(screen.getByText("Avlu")).toBeOnTheScreen();
  });

  test("a repeat launch refreshes it", async () => {
    const { server, restartApp } = await renderLoadedVenue();
    server.state.venues[0].name = "Yeni Avlu";

    await restartApp();

    expect(await screen.findByText("Yeni Avlu")).toBeOnTheScreen();
  });

  test("reconnecting refreshes it", async () => {
    const { server } = await renderLoadedVenue();
    setNetwork("offline");
    server.state.venues[0].name = "Yeni Avlu";

    setNetwork("online");

    expect(await screen.findByText("Yeni Avlu")).toBeOnTheScreen();
  });

  test("it shows under the offline banner a year later", async () => {
    const { restartApp } = await renderLoadedVenue();
    setNow("2028-06-10T09:00:00Z");

    await restartApp({ network: "offline" });

    expect(screen.getByText("Avlu")).toBeOnTheScreen();
    expect(screen.getByRole("status")).toHaveTextContent(/You’re offline/);
  });

  test("it survives a refresh that returns 500 and then an offline restart", async () => {
    const { server, restartApp } = await renderLoadedVenue();
    server.state.fault = { code: "internal_error" };
    await restartApp();
    await screen.findByRole("button", { name: "Try again" });

    await restartApp({ network: "offline" });

    expect(screen.getByText("Avlu")).toBeOnTheScreen();
  });

  test("it survives another query's unreadable row", async () => {
    const { restartApp } = await renderLoadedVenue();
    const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    await AsyncStorage.clear();
    await AsyncStorage.multiSet([["query-unreadable", "{}"], ...rows]);
    jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error("Disk I/O error"));

    await restartApp({ network: "offline" });

    expect(screen.getByText("Avlu")).toBeOnTheScreen();
  });

  test("it survives an offline restart when it is larger than Android's storage row", async () => {
    const description = "a".repeat(3_000_000);
    const { restartApp } = await renderLoadedVenue({ description });

    await restartApp({ network: "offline" });

    expect(screen.getByText("Avlu")).toBeOnTheScreen();
  });

  test("it stays after switching language offline", async () => {
    await renderLoadedVenue();
    setNetwork("offline");

    await pressButton("Türkçe");

    await screen.findByText(/Çevrimdışısınız/);
    expect(screen.getByText("Avlu")).toBeOnTheScreen();
  });

  test("switching language requests it in that language", async () => {
    const { server } = await renderLoadedVenue();

    await pressButton("Türkçe");

    await waitFor(() => {
      expect(server.getRequests("GET /venues").at(-1).headers["accept-language"]).toBe("tr");
    });
  });
});

test("live availability is not persisted", async () => {
  await renderLoadedVenue({ scope: "live" });

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
