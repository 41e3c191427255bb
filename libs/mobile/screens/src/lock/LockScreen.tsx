import { useAccountScope, useRuntime, useTranslation } from '@liasse/core';
import { useBiometrics } from '@liasse/features';
import { Button, Screen } from '@liasse/ui';
import { useEffect, useState, type ReactElement } from 'react';
import { getBiometryIcon } from './biometryIcon';
import { CurrentPinEntry } from './CurrentPinEntry';
import { ForgotPinSheet } from './ForgotPinSheet';
import { NewPinEntry } from './NewPinEntry';

export function LockScreen(): ReactElement {
  const { t } = useTranslation();
  const { email } = useAccountScope();
  const { lifecycle } = useRuntime().services;
  const { isEnabled, kind, name, unlockApp } = useBiometrics();
  const [step, setStep] = useState<'pin' | 'password' | 'new_pin'>('pin');

  useEffect(() => {
    if (isEnabled) void unlockApp();
  }, [isEnabled, unlockApp]);

  // A verified password must not let someone else choose the PIN after the app was left.
  useEffect(() => {
    if (step !== 'new_pin') return undefined;
    return lifecycle.subscribe((status) => status === 'background' && setStep('pin'));
  }, [lifecycle, step]);

  const biometricsAction = {
    icon: getBiometryIcon(kind),
    label: t('lock.biometrics.unlock', { name }),
    onPress: () => void unlockApp(),
  };

  return (
    <Screen>
      {step === 'new_pin' ? (
        <NewPinEntry title={t('lock.chooseNewPin')} />
      ) : (
        <CurrentPinEntry
          title={t('lock.enterPin')}
          subtitle={email}
          extraAction={isEnabled ? biometricsAction : undefined}
        >
          <Button variant="text" label={t('lock.forgotPin')} onPress={() => setStep('password')} />
        </CurrentPinEntry>
      )}
      <ForgotPinSheet
        visible={step === 'password'}
        onClose={() => setStep('pin')}
        onVerified={() => setStep('new_pin')}
      />
    </Screen>
  );
}
