import { useCurrentTime, useLockState, useRuntime, useTranslation } from '@liasse/core';
import { useState, type ReactElement } from 'react';
import { PinEntry, type PinEntryProps } from './PinEntry';

interface CurrentPinEntryProps extends Omit<PinEntryProps, 'onSubmit' | 'error' | 'disabled'> {
  onVerified?: () => void;
}

function formatCountdown(durationMs: number): string {
  const seconds = Math.ceil(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Asks for the stored PIN, and shows the attempts left and the delay after wrong ones. */
export function CurrentPinEntry({ onVerified, ...props }: CurrentPinEntryProps): ReactElement {
  const { t } = useTranslation();
  const { lock, services } = useRuntime();
  const { nextAttemptTime, remainingAttemptCount } = useLockState();
  const [hasFailed, setHasFailed] = useState(false);
  // The hook re-renders each second; its value can predate the failure, so read the clock too.
  const delayMs = nextAttemptTime - Math.max(useCurrentTime(1000), services.clock.getTime());

  async function verifyPin(pin: string): Promise<void> {
    if (await lock.verifyPin(pin)) return onVerified?.();
    services.haptics.playFeedback('error');
    setHasFailed(true);
  }

  function getError(): string | undefined {
    if (delayMs > 0) return t('lock.delayed', { duration: formatCountdown(delayMs) });
    return hasFailed ? t('lock.wrongPin', { count: remainingAttemptCount }) : undefined;
  }

  return <PinEntry {...props} error={getError()} disabled={delayMs > 0} onSubmit={verifyPin} />;
}
