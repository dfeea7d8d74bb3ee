import { createStore, type StoreApi } from 'zustand/vanilla';

import { createApi } from '@/services/api/createApi';
import type { Api, Session } from '@/services/api/generated';
import { USER_QUERY_KEY } from '@/services/api/queryClient';
import { eraseEncryptedStorage, removeEntries } from '@/services/storage/encryptedStorage';
import { createSerialExecutor } from '@/services/storage/serialExecutor';
import { isQueueEntry } from '@/services/sync/changeQueue';
import type { Services } from '@/services/types';

import { type Account, openAccount } from './account';
import { LOCK_ENTRY_NAME } from './accountLock';
import { loadCredentials, removeCredentials, removeToken, saveCredentials } from './credentials';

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
  /** Signs out and erases everything stored for `userId`, by default the latest user. */
  eraseSession(userId?: string): Promise<void>;
}

export function createSessionManager(services: Services): SessionManager {
  const store = createStore<SessionState>(() => ({ status: 'loading' }));
  const setState = (state: SessionState) => store.setState(state, true);
  // The cleanup of one session must not remove what the next one stores.
  const runSerially = createSerialExecutor();
  // Outlives a 401, which can remove the credentials while she confirms signing out.
  let lastUserId: string | undefined;

  async function openSession(user?: Session['user']): Promise<void> {
    try {
      await closeAccount();
      const credentials = await loadCredentials(services);
      lastUserId = credentials?.userId;
      if (!credentials) return setState({ status: 'signedOut', wasRefused: false });
      if (credentials.token === null) return await eraseSession(credentials.userId);
      const account = await openAccount(
        services,
        credentials,
        () => void runSerially(endRefusedSession),
      );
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

  /** The account may have been deleted on another device, so only what the server lacks is kept. */
  async function endRefusedSession(): Promise<void> {
    const state = store.getState();
    if (state.status !== 'signedIn') return;
    await closeAccount();
    await removeEntries(
      services,
      state.account.userId,
      (name) => !isQueueEntry(name) && name !== LOCK_ENTRY_NAME,
    ).catch(logCleanupFailure);
    await finishSignOut({ wasRefused: true });
  }

  async function eraseSession(userId = lastUserId): Promise<void> {
    await closeAccount();
    if (userId) {
      await removeToken(services, userId).catch(logCleanupFailure);
      await eraseEncryptedStorage(services, userId).catch(logCleanupFailure);
    }
    await finishSignOut({ wasRefused: false });
  }

  async function finishSignOut({ wasRefused }: { wasRefused: boolean }): Promise<void> {
    // First, because a mounted screen could schedule the reminders again.
    setState({ status: 'signedOut', wasRefused });
    await services.reminders.cancelAll().catch(logCleanupFailure);
    await services.files.deleteCachedFiles().catch(logCleanupFailure);
    // Last, so that the next launch repeats an interrupted cleanup.
    await removeCredentials(services).catch(logCleanupFailure);
  }

  return {
    store,
    publicApi: createApi(services),
    closeAccount,
    restoreSession: () => runSerially(() => openSession()),
    startSession: ({ token, user }) =>
      runSerially(async () => {
        await saveCredentials(services, { token, userId: user.id });
        await openSession(user);
      }),
    eraseSession: (userId) => runSerially(() => eraseSession(userId)),
  };
}

/** A failed step must not prevent the later ones, or leave her signed in. */
function logCleanupFailure(error: unknown): void {
  console.warn('Failed to remove session data', error);
}
