import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useObservable } from '../observable';
import { createQueryClient } from '../query/queryClient';
import { AccountContext, RuntimeContext } from './context';
import type { Runtime } from './runtime';

interface RuntimeProviderProps {
  runtime: Runtime;
  children: ReactNode;
}

/** Remounts `children` on sign-in and sign-out, so that no state passes between accounts. */
export function RuntimeProvider({ runtime, children }: RuntimeProviderProps): ReactElement {
  const account = useObservable(runtime.account);
  const [signedOutClient] = useState(createQueryClient);

  return (
    <RuntimeContext value={runtime}>
      <I18nextProvider i18n={runtime.i18n}>
        <AccountContext key={account?.accountId} value={account}>
          <QueryClientProvider client={account?.queryClient ?? signedOutClient}>
            {children}
          </QueryClientProvider>
        </AccountContext>
      </I18nextProvider>
    </RuntimeContext>
  );
}
