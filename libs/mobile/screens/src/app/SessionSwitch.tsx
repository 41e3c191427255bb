import { useAccountScope, useLiveUpdates, useSessionState } from '@liasse/core';
import { FlashMessageHost } from '@liasse/ui';
import { useEffect, type ReactElement } from 'react';
import { AuthNavigator } from '../auth/AuthNavigator';
import { LockGate } from '../lock/LockGate';
import { AREAS } from '../navigation/areas';
import { RootNavigator } from '../navigation/RootNavigator';

export function SessionSwitch(): ReactElement {
  return useSessionState().status === 'signed_in' ? <SignedInApp /> : <AuthNavigator />;
}

function SignedInApp(): ReactElement {
  const account = useAccountScope();
  useLiveUpdates();

  useEffect(() => {
    // Not at launch: parsing a large cache would delay the lock screen, which does not need it.
    account.startPersistence();
    account.writeQueue.registerOperations(AREAS.flatMap((area) => area.writes));
  }, [account]);

  return (
    <LockGate>
      <RootNavigator />
      <FlashMessageHost />
    </LockGate>
  );
}
