import { useLiveUpdates, useSessionState, useWriteQueue } from '@liasse/core';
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
  const writeQueue = useWriteQueue();
  useLiveUpdates();

  useEffect(() => {
    writeQueue.registerOperations(AREAS.flatMap((area) => area.writes));
  }, [writeQueue]);

  return (
    <LockGate>
      <RootNavigator />
      <FlashMessageHost />
    </LockGate>
  );
}
