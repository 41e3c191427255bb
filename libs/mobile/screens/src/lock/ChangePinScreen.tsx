import { useTranslation } from '@liasse/core';
import { Screen, showFlashMessage } from '@liasse/ui';
import { useState, type ReactElement } from 'react';
import { useBackAction } from '../shared/useBackAction';
import { CurrentPinEntry } from './CurrentPinEntry';
import { NewPinEntry } from './NewPinEntry';

export function ChangePinScreen(): ReactElement {
  const { t } = useTranslation();
  const back = useBackAction(t('settings.shortTitle'));
  const [isVerified, setIsVerified] = useState(false);

  function closeScreen(): void {
    showFlashMessage({ message: t('lock.pinChanged'), tone: 'success' });
    back.onPress();
  }

  return (
    <Screen back={back}>
      {isVerified ? (
        <NewPinEntry title={t('lock.chooseNewPin')} onSaved={closeScreen} />
      ) : (
        <CurrentPinEntry title={t('lock.enterCurrentPin')} onVerified={() => setIsVerified(true)} />
      )}
    </Screen>
  );
}
