import { useTranslation } from '@liasse/core';
import { Screen } from '@liasse/ui';
import type { ReactElement } from 'react';
import { NewPinEntry } from './NewPinEntry';

export function PinSetupScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <NewPinEntry title={t('lock.choosePin')} />
    </Screen>
  );
}
