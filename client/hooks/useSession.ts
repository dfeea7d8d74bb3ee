import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Account } from '@/services/session/account';
import type { SessionManager, SessionState } from '@/services/session/sessionManager';

export const SessionContext = createContext<SessionManager | null>(null);
export const AccountContext = createContext<Account | null>(null);

export function useSessionManager(): SessionManager {
  const sessionManager = use(SessionContext);
  if (!sessionManager) throw new Error('useSessionManager was called outside SessionContext');
  return sessionManager;
}

export function useSessionState(): SessionState {
  return useStore(useSessionManager().store);
}

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount was called while signed out');
  return account;
}
