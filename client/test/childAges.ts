import AsyncStorage from "@react-native-async-storage/async-storage";
import type { LaunchOptions } from "./launchApp";
import { renderApp } from "./renderApp";

/** Launches the app on a phone that already remembers `childAges`. */
export async function renderAppWithChildAges(childAges: number[], options: LaunchOptions) {
  const app = await renderApp({ ...options, network: "offline" });
  await AsyncStorage.setItem("preference-childAges", JSON.stringify(childAges));
  await app.restartApp();
  return app;
}
