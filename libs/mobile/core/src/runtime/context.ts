import { createContext, use } from 'react';
import type { AccountScope } from './accountScope';
import type { Runtime } from './runtime';

export const RuntimeContext = createContext<Runtime | null>(null);
export const AccountContext = createContext<AccountScope | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime was called outside RuntimeProvider');
  return runtime;
}

export function useAccountScope(): AccountScope {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccountScope was called while signed out');
  return account;
}
