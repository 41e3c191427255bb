import { focusManager, onlineManager } from '@tanstack/react-query';
import type { AxiosAdapter } from 'axios';
import type { i18n as I18n } from 'i18next';
import { configureHttpClient } from '../http/httpClient';
import { Transfers } from '../http/transfers';
import { createI18n, resolveLanguage } from '../i18n/i18n';
import { AppLock } from '../lock/appLock';
import { Observable } from '../observable';
import type { PlatformServices } from '../platform';
import { deleteOrphanedFiles } from '../queue/queueStorage';
import { Session, type SessionState } from '../session/session';
import { createStoreOpener } from '../storage/encryptedStores';
import { languagePreference } from '../storage/preferences';
import { TypedStore } from '../storage/typedStore';
import { openAccountScope, QUEUE_STORE_ID, type AccountScope } from './accountScope';

/** The app's long-lived objects, created once at launch. */
export interface Runtime {
  services: PlatformServices;
  deviceStore: TypedStore;
  i18n: I18n;
  session: Session;
  lock: AppLock;
  transfers: Transfers;
  account: Observable<AccountScope | null>;
  stop(): void;
}

/** `transport` replaces the network in tests. */
export async function startRuntime(
  services: PlatformServices,
  transport?: AxiosAdapter,
): Promise<Runtime> {
  const { fileStore, lifecycle, locale, network, notifications } = services;
  const openStore = await createStoreOpener(services);
  const deviceStore = new TypedStore(openStore('device'));
  const session = new Session(services.secureStorage);
  const lock = new AppLock(services, session);
  const transfers = new Transfers(services, session);
  const account = new Observable<AccountScope | null>(null);
  const getLanguage = (): string =>
    resolveLanguage(deviceStore.getValue(languagePreference), locale.getLanguageTags());
  const i18n = createI18n(getLanguage());

  function handleSessionChange(state: SessionState): void {
    if (state.status === 'signed_in') {
      account.setValue(openAccountScope(state, services, transfers, openStore));
      return;
    }
    const scope = account.getValue();
    if (!scope) return;
    account.setValue(null);
    scope.stop();
    scope.clearData();
    if (state.reason === 'requested') scope.discardUnsentData();
    void lock.reset();
    void fileStore.clearTemporaryFiles();
    void notifications.cancelAll();
  }

  function updateLanguage(): void {
    if (i18n.language !== getLanguage()) void i18n.changeLanguage(getLanguage());
  }

  configureHttpClient(services.apiOrigin, session, transport);
  onlineManager.setOnline(network.isOnline());
  await Promise.all([
    fileStore.clearTemporaryFiles(),
    deleteOrphanedFiles(openStore(QUEUE_STORE_ID), fileStore),
  ]);

  const subscriptions = [
    session.state.subscribe(handleSessionChange),
    deviceStore.getObservable(languagePreference).subscribe(updateLanguage),
    network.subscribe((isOnline) => {
      onlineManager.setOnline(isOnline);
      if (isOnline) account.getValue()?.writeQueue.resume();
    }),
    lifecycle.subscribe((status) => {
      lock.handleAppStatus(status);
      focusManager.setFocused(status !== 'background');
      if (status !== 'active') return;
      updateLanguage();
      account.getValue()?.writeQueue.resume();
    }),
  ];

  await session.restore();
  await (account.getValue() ? lock.restore() : lock.reset());
  // A kill can interrupt the cleanup of a sign-out.
  if (!account.getValue()) void notifications.cancelAll();

  function stop(): void {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    account.getValue()?.stop();
  }

  return { services, deviceStore, i18n, session, lock, transfers, account, stop };
}
