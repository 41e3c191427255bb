import { useRuntime, useTranslation } from '@liasse/core';
import { useBiometrics } from '@liasse/features';
import { Button, EmptyState, Notice, Screen } from '@liasse/ui';
import { useState, type ReactElement } from 'react';
import { getBiometryIcon } from './biometryIcon';

export function BiometricsOfferScreen(): ReactElement {
  const { t } = useTranslation();
  const { lock } = useRuntime();
  const { kind, name, setEnabled } = useBiometrics();
  const [hasFailed, setHasFailed] = useState(false);

  async function enableBiometrics(): Promise<void> {
    if (await setEnabled(true)) lock.closeBiometricsOffer();
    else setHasFailed(true);
  }

  return (
    <Screen>
      <EmptyState
        icon={getBiometryIcon(kind)}
        title={t('lock.biometrics.offerTitle', { name })}
        message={t('lock.biometrics.offerMessage')}
      />
      {hasFailed && <Notice tone="warning" message={t('lock.biometrics.failed')} />}
      <Button label={t('lock.biometrics.enable', { name })} onPress={enableBiometrics} />
      <Button
        variant="secondary"
        label={t('common.notNow')}
        onPress={() => lock.closeBiometricsOffer()}
      />
    </Screen>
  );
}
