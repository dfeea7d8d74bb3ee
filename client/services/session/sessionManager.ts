import { createStore, type StoreApi } from 'zustand/vanilla';

import { createApi } from '@/services/api/createApi';
import type { Api, Session } from '@/services/api/generated';
import { USER_QUERY_KEY } from '@/services/api/queryClient';
import { eraseEncryptedStorage } from '@/services/storage/encryptedStorage';
import type { Services } from '@/services/types';

import { type Account, openAccount } from './account';
import { loadCredentials, removeCredentials, saveCredentials } from './credentials';

export type SessionState =
  | { status: 'loading' }
  | { status: 'unreadable' }
  | { status: 'signedOut'; wasRefused: boolean }
  | { status: 'signedIn'; account: Account };

export interface SessionManager {
  store: StoreApi<SessionState>;
  /** For the operations that need no session. */
  publicApi: Api;
  restoreSession(): Promise<void>;
  startSession(session: Session): Promise<void>;
  /** Stops background work without signing out. */
  closeAccount(): Promise<void>;
  /** Signs out and erases everything stored for `userId`, by default the current user. */
  eraseSession(userId?: string): Promise<void>;
}

export function createSessionManager(services: Services): SessionManager {
  const store = createStore<SessionState>(() => ({ status: 'loading' }));
  const setState = (state: SessionState) => store.setState(state, true);

  async function openSession(user?: Session['user']): Promise<void> {
    try {
      const credentials = await loadCredentials(services);
      if (!credentials) return setState({ status: 'signedOut', wasRefused: false });
      const account = await openAccount(services, credentials, () => void endRefusedSession());
      if (user) account.queryClient.setQueryData(USER_QUERY_KEY, user);
      setState({ status: 'signedIn', account });
    } catch (error) {
      console.warn('Failed to open local storage', error);
      setState({ status: 'unreadable' });
    }
  }

  async function closeAccount(): Promise<void> {
    const state = store.getState();
    if (state.status === 'signedIn') await state.account.close();
  }

  async function removeRemindersAndFiles(): Promise<void> {
    await Promise.all([services.reminders.cancelAll(), services.files.deleteCachedFiles()]);
  }

  /** Keeps her encrypted storage, so that the queue uploads after her next sign-in. */
  async function endRefusedSession(): Promise<void> {
    await closeAccount();
    await removeCredentials(services);
    setState({ status: 'signedOut', wasRefused: true });
    await removeRemindersAndFiles();
  }

  return {
    store,
    publicApi: createApi(services),
    closeAccount,
    restoreSession: () => openSession(),
    async startSession({ token, user }) {
      await saveCredentials(services, { token, userId: user.id });
      await openSession(user);
    },
    async eraseSession(userId) {
      await closeAccount();
      try {
        const erasedUserId = userId ?? (await loadCredentials(services))?.userId;
        if (erasedUserId) await eraseEncryptedStorage(services, erasedUserId);
        await removeRemindersAndFiles();
      } finally {
        await removeCredentials(services);
        setState({ status: 'signedOut', wasRefused: false });
      }
    },
  };
}
