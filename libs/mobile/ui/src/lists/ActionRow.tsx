import type { ReactElement } from 'react';

import type { IconAction } from '../buttons/action';
import { Icon } from '../icons/Icon';
import { useIsLargeText } from '../theme/theme';
import { ListRow } from './ListRow';

export interface ActionRowProps extends IconAction {
  destructive?: boolean;
  disabled?: boolean;
}

/** A row that reads as a link, such as "Add documents" at the end of a card. */
export function ActionRow({ label, icon, destructive, ...rowProps }: ActionRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const color = destructive ? 'error' : 'primary';
  return (
    <ListRow
      {...rowProps}
      title={label}
      titleColor={color}
      leading={!isLargeText && <Icon name={icon} color={color} />}
    />
  );
}
