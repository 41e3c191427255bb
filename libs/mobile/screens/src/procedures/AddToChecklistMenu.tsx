import { useTranslation } from '@liasse/core';
import type { ComponentProps, ReactElement } from 'react';
import { AddDocumentsMenu } from '../intake/AddDocumentsMenu';

interface AddToChecklistMenuProps extends ComponentProps<typeof AddDocumentsMenu> {
  onChoose: () => void;
}

/** Upload, scan, or choose from the safe. */
export function AddToChecklistMenu({
  onChoose,
  ...menuProps
}: AddToChecklistMenuProps): ReactElement {
  const { t } = useTranslation();

  return (
    <AddDocumentsMenu
      {...menuProps}
      extraItems={[
        {
          icon: 'files',
          label: t('procedures.row.choose'),
          description: t('procedures.row.chooseHint'),
          onPress: onChoose,
        },
      ]}
    />
  );
}
