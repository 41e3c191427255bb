import type { Procedure } from '@liasse/api-client';
import { useTranslation } from '@liasse/core';
import { joinDetails } from '@liasse/features';
import { Button, DocumentThumbnail, ListRow } from '@liasse/ui';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/types';
import { ReadyIcon } from '../ReadyIcon';

export function LetterRow({ procedure }: { procedure: Procedure }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { form, isFormMissing } = procedure;
  const isOpen = procedure.state !== 'closed';
  const openForm = (): void =>
    navigation.navigate('PowerOfAttorney', { procedureId: procedure.id });

  return (
    <ListRow
      title={t('procedures.letter.title')}
      subtitle={
        isFormMissing || !form
          ? t('procedures.letter.rowEmpty')
          : joinDetails([
              t('procedures.letter.rowComplete', { name: form.proxyName }),
              t(`procedures.letter.${form.itemKind}`),
            ])
      }
      subtitleTone={isFormMissing ? 'warning' : 'neutral'}
      leading={
        <DocumentThumbnail
          icon="signature"
          missing={isFormMissing}
          tone={isFormMissing ? 'warning' : 'primary'}
        />
      }
      statusIcon={!isFormMissing && <ReadyIcon />}
      trailingAction={
        isFormMissing &&
        isOpen && <Button compact label={t('procedures.letter.fillIn')} onPress={openForm} />
      }
      onPress={isOpen ? openForm : undefined}
    />
  );
}
