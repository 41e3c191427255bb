import { createUuid, usePlatform, useTranslation } from '@liasse/core';
import type { UploadPreset } from '@liasse/features';
import { MenuSheet, type MenuSheetProps } from '@liasse/ui';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../navigation/types';

interface AddDocumentsMenuProps {
  preset?: UploadPreset;
  visible: boolean;
  onClose: () => void;
  title?: string;
  subtitle?: string;
  /** Listed after Upload and Scan. */
  extraItems?: MenuSheetProps['items'];
}

export function AddDocumentsMenu(props: AddDocumentsMenuProps): ReactElement {
  const { preset, title, extraItems = [], ...sheetProps } = props;
  const { t } = useTranslation();
  const { cryptography } = usePlatform();
  const navigation = useAppNavigation();
  const openForm = (name: 'Upload' | 'Scan'): void =>
    navigation.navigate(name, { batchId: createUuid(cryptography), preset });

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
          onPress: () => openForm('Upload'),
        },
        {
          icon: 'scan-line',
          label: t('intake.menu.scan'),
          description: t('intake.menu.scanDescription'),
          onPress: () => openForm('Scan'),
        },
        ...extraItems,
      ]}
    />
  );
}
