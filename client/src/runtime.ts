import type { Account } from "@meltem/api-client";
import type { QueryClient } from "@tanstack/react-query";
import type { i18n as I18n } from "i18next";
import { createStore } from "jotai";
import { subscribeToDeviceStatus } from "./core/deviceStatus";
import { createI18n } from "./core/i18n";
import { createQueryClient } from "./core/queryClient";
import { persistQueries, removeUserQueries, restoreQueries } from "./core/queryPersistence";
import { logStorageError } from "./core/storage";
import { configureApiClient } from "./services/configureApiClient";
import { recordFailedRequest } from "./services/crashReporting";
import { logNotificationError } from "./services/NotificationCenter";
import type { Services } from "./services/Services";
import type { TokenStorage } from "./services/TokenStorage";
import { localeAtom } from "./state/locale";
import { resetPersonalAtoms, restorePersistedAtoms, type Store } from "./state/persistedAtom";
import { retainedVenuesAtom, savedVenueIdsAtom } from "./state/savedVenues";
import { createSession, sessionAtom, signOutCountAtom } from "./state/session";
import { showToast } from "./ui/showToast";

/** The state of one app launch. */
export interface Runtime {
  store: Store;
  queryClient: QueryClient;
  i18n: I18n;
  stop(): void;
}

async function restoreSession(store: Store, tokenStorage: TokenStorage): Promise<void> {
  const token = await tokenStorage.getToken();
  if (token) store.set(sessionAtom, await createSession(token));
}

/** Restores what the phone has stored and connects the parts. It makes no network request. */
export async function startRuntime(services: Services): Promise<Runtime> {
  const { apiUrl, tokenStorage, notificationCenter } = services;
  const store = createStore();
  const queryClient = createQueryClient();
  const unsubscribeFromDeviceStatus = subscribeToDeviceStatus();

  await Promise.all([
    restoreSession(store, tokenStorage).catch(logStorageError),
    restorePersistedAtoms(store).catch(logStorageError),
    restoreQueries(queryClient).catch(logStorageError),
  ]);

  function removeAccountData(): void {
    removeUserQueries(queryClient).catch(logStorageError);
    notificationCenter.clearNotifications().catch(logNotificationError);
  }

  // The app may have been closed in the middle of a sign-out.
  if (!store.get(sessionAtom)) removeAccountData();

  const i18n = createI18n(store.get(localeAtom));

  function expireSession(): void {
    const sessionId = store.get(sessionAtom)?.id;
    const account = queryClient.getQueryData<Account>(["user", sessionId, "account"]);
    const venueIds = store.get(savedVenueIdsAtom);
    store.set(sessionAtom, null);
    if (account && venueIds.length > 0) {
      store.set(retainedVenuesAtom, { accountId: account.id, venueIds });
    }
    showToast({ type: "error", message: i18n.t("errors.unauthenticated") });
  }

  configureApiClient({
    apiUrl,
    getLocale: () => store.get(localeAtom),
    getToken: () => store.get(sessionAtom)?.token,
    onRequestFailed: recordFailedRequest,
    onUnauthorized: expireSession,
  });

  function handleSessionChange(): void {
    const session = store.get(sessionAtom);
    if (session) {
      tokenStorage.setToken(session.token).catch(logStorageError);
    } else {
      tokenStorage.deleteToken().catch(logStorageError);
      resetPersonalAtoms(store).catch(logStorageError);
      removeAccountData();
      store.set(signOutCountAtom, count => count + 1);
    }
  }

  // Query keys omit the locale, so offline the content stays, in the previous language.
  async function handleLocaleChange(): Promise<void> {
    await i18n.changeLanguage(store.get(localeAtom));
    await queryClient.cancelQueries();
    await queryClient.invalidateQueries();
  }

  const unsubscribeFunctions = [
    unsubscribeFromDeviceStatus,
    persistQueries(queryClient),
    store.sub(sessionAtom, handleSessionChange),
    store.sub(localeAtom, handleLocaleChange),
  ];

  function stop(): void {
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    queryClient.clear();
  }

  return { store, queryClient, i18n, stop };
}
