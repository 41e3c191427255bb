import { useTranslation } from '@liasse/core';
import { Chip, OptionSheet } from '@liasse/ui';
import { useState, type ReactElement } from 'react';
import type { LibraryOrder } from './librarySections';

interface OrderChipProps {
  order: LibraryOrder;
  onChange: (order: LibraryOrder) => void;
}

export function OrderChip({ order, onChange }: OrderChipProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Chip
        icon="arrow-up-down"
        label={t(order === 'dateAdded' ? 'documents.order.dateAdded' : 'documents.order.sort')}
        tone={order === 'dateAdded' ? 'primary' : 'neutral'}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('documents.order.title')}
        closeLabel={t('common.close')}
        options={[
          { value: 'documentDate', icon: 'calendar', label: t('documents.order.documentDate') },
          { value: 'dateAdded', icon: 'history', label: t('documents.order.dateAdded') },
        ]}
        value={order}
        onSelect={onChange}
      />
    </>
  );
}
