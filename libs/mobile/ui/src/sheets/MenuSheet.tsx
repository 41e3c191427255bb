import type { ReactElement } from 'react';

import type { IconAction } from '../buttons/action';
import { IconTile } from '../icons/IconTile';
import { Card } from '../layout/Card';
import { ListRow } from '../lists/ListRow';
import { useIsLargeText } from '../theme/theme';
import { Sheet, type SheetBaseProps } from './Sheet';

export interface MenuItem extends IconAction {
  description?: string;
  destructive?: boolean;
  disabled?: boolean;
}

export interface MenuSheetProps extends SheetBaseProps {
  /** Falsy entries are skipped, so an item can be written `condition && { … }`. */
  items: readonly (MenuItem | false | null | undefined)[];
}

/** Calls `onClose` before an item's `onPress`, so that the item can open another sheet. */
export function MenuSheet({ items, ...sheetProps }: MenuSheetProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Sheet {...sheetProps}>
      <Card>
        {items.map(
          (item) =>
            item && (
              <ListRow
                key={item.label}
                title={item.label}
                titleColor={item.destructive ? 'error' : 'text'}
                subtitle={item.description}
                leading={
                  !isLargeText && (
                    <IconTile icon={item.icon} tone={item.destructive ? 'error' : undefined} />
                  )
                }
                disabled={item.disabled}
                onPress={() => {
                  sheetProps.onClose();
                  item.onPress();
                }}
              />
            ),
        )}
      </Card>
    </Sheet>
  );
}
