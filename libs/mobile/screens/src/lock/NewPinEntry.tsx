import { useRuntime, useTranslation } from '@liasse/core';
import { Button } from '@liasse/ui';
import { useState, type ReactElement } from 'react';
import { PinEntry } from './PinEntry';

/** Asks for a PIN twice, then stores it. */
export function NewPinEntry(props: { title: string; onSaved?: () => void }): ReactElement {
  const { t } = useTranslation();
  const { lock, services } = useRuntime();
  const [firstPin, setFirstPin] = useState<string>();
  const [hasMismatch, setHasMismatch] = useState(false);

  async function submitPin(pin: string): Promise<void> {
    if (firstPin === undefined) {
      setFirstPin(pin);
      setHasMismatch(false);
    } else if (pin === firstPin) {
      await lock.setPin(pin);
      props.onSaved?.();
    } else {
      services.haptics.playFeedback('error');
      setFirstPin(undefined);
      setHasMismatch(true);
    }
  }

  return (
    <PinEntry
      title={firstPin ? t('lock.confirmPin') : props.title}
      subtitle={t(firstPin ? 'lock.confirmPinHint' : 'lock.choosePinHint')}
      error={hasMismatch ? t('lock.mismatch') : undefined}
      onSubmit={submitPin}
    >
      {firstPin && (
        <Button variant="text" label={t('lock.startOver')} onPress={() => setFirstPin(undefined)} />
      )}
    </PinEntry>
  );
}
