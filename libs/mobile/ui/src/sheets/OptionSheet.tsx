import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '../icons/glyphs';
import { Card } from '../layout/Card';
import { ListRow } from '../lists/ListRow';
import { Sheet, type SheetBaseProps } from './Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  leading?: ReactNode;
  disabled?: boolean;
}

export interface OptionSheetProps<Value> extends SheetBaseProps {
  options: readonly Option<Value>[];
  value: Value | undefined;
  /** Called after `onClose`. */
  onSelect: (value: Value) => void;
  footer?: ReactNode;
}

export function OptionSheet<Value>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        <Card>
          {options.map((option, index) => (
            <ListRow
              key={index}
              title={option.label}
              subtitle={option.description}
              icon={option.icon}
              leading={option.leading}
              disabled={option.disabled}
              selectionRole="radio"
              selected={option.value === value}
              onPress={() => {
                sheetProps.onClose();
                onSelect(option.value);
              }}
            />
          ))}
        </Card>
      </View>
    </Sheet>
  );
}
