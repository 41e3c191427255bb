import { useFormatters, useTranslation } from '@liasse/core';
import type { LibraryDocument } from '@liasse/features';
import { ListRow, type ListRowProps } from '@liasse/ui';
import type { ReactElement } from 'react';
import { QueuedIcon } from '../shared/QueuedIcon';
import { getRowSubtitle } from './documentRowModel';
import { Thumbnail } from './Thumbnail';

export interface DocumentRowProps extends Partial<ListRowProps> {
  document: LibraryDocument;
  /** Omits the year, for a list whose section titles give it. */
  hideYear?: boolean;
}

/** Any `ListRow` prop overrides the default one. */
export function DocumentRow({ document, hideYear, ...rowProps }: DocumentRowProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const subtitle = getRowSubtitle(document, hideYear ? 'dayMonth' : 'medium', t, formatters);
  const trailing = document.hasQueuedEdit ? <QueuedIcon /> : rowProps.trailing;
  const hasTrailingContent = trailing || rowProps.trailingAction || rowProps.selected !== undefined;

  return (
    <ListRow
      title={document.title}
      titleLines={2}
      subtitle={subtitle.text}
      subtitleTone={rowProps.subtitle ? undefined : subtitle.tone}
      leading={<Thumbnail document={document} />}
      chevron={Boolean(rowProps.onPress) && !hasTrailingContent}
      {...rowProps}
      trailing={trailing}
    />
  );
}
