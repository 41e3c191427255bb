import { useTranslation } from '@liasse/core';
import { MenuSheet, type MenuSheetProps } from '@liasse/ui';
import type { ReactElement } from 'react';
import { useAddDocuments, type AddDocumentsOptions } from './useAddDocuments';

interface AddDocumentsMenuProps extends AddDocumentsOptions {
  visible: boolean;
  onClose: () => void;
  title?: string;
  subtitle?: string;
  /** Listed after Upload and Scan. */
  extraItems?: MenuSheetProps['items'];
}

/** Keep it mounted while closed: `onAdded` is called long after the menu has gone. */
export function AddDocumentsMenu(props: AddDocumentsMenuProps): ReactElement {
  const { preset, onAdded, title, extraItems = [], ...sheetProps } = props;
  const { t } = useTranslation();
  const { startUpload, startScan } = useAddDocuments();

  return (
    <MenuSheet
      {...sheetProps}
      title={title ?? t('intake.menu.title')}
      closeLabel={t('common.close')}
      items={[
        {
          icon: 'upload',
          label: t('intake.menu.upload'),
          description: t('intake.menu.uploadDescription'),
          onPress: () => startUpload({ preset, onAdded }),
        },
        {
          icon: 'scan-line',
          label: t('intake.menu.scan'),
          description: t('intake.menu.scanDescription'),
          onPress: () => startScan({ preset, onAdded }),
        },
        ...extraItems,
      ]}
    />
  );
}
