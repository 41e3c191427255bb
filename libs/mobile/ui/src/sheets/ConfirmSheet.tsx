import type { ReactElement, ReactNode } from 'react';

import type { ButtonAction } from '../buttons/action';
import { Button } from '../buttons/Button';
import { Notice } from '../feedback/Notice';
import { Icon } from '../icons/Icon';
import { Card } from '../layout/Card';
import { Stack } from '../layout/Stack';
import { Text } from '../text/Text';
import { Sheet, type SheetBaseProps } from './Sheet';

export interface ConfirmSheetProps extends SheetBaseProps {
  message?: string;
  /** Full sentences, since only an icon distinguishes the two lists. */
  removed?: readonly string[];
  kept?: readonly string[];
  /** Does not close the sheet: the owner does, once the action has succeeded. */
  confirm: ButtonAction;
  /** A second way to proceed, such as "Disconnect and keep documents". */
  alternative?: ButtonAction;
  cancelLabel: string;
  destructive?: boolean;
  error?: string;
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  removed = [],
  kept = [],
  confirm,
  alternative,
  cancelLabel,
  destructive = true,
  error,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const isBusy = Boolean(confirm.busy || alternative?.busy);
  return (
    <Sheet
      {...sheetProps}
      dismissible={!isBusy}
      footer={
        <>
          <Button
            variant={destructive ? 'destructive' : 'primary'}
            {...confirm}
            disabled={confirm.disabled || isBusy}
          />
          {alternative && (
            <Button
              variant="secondary"
              {...alternative}
              disabled={alternative.disabled || isBusy}
            />
          )}
          <Button
            variant={alternative ? 'text' : 'secondary'}
            label={cancelLabel}
            disabled={isBusy}
            onPress={sheetProps.onClose}
          />
        </>
      }
    >
      {message ? (
        <Text variant="small" color="textMuted">
          {message}
        </Text>
      ) : null}
      {removed.length + kept.length > 0 && (
        <Card padded>
          {removed.map((text) => (
            <Consequence key={text} text={text} isKept={false} />
          ))}
          {kept.map((text) => (
            <Consequence key={text} text={text} isKept />
          ))}
        </Card>
      )}
      {children}
      {error ? <Notice tone="error" message={error} /> : null}
    </Sheet>
  );
}

function Consequence({ text, isKept }: { text: string; isKept: boolean }): ReactElement {
  return (
    <Stack direction="row" align="flex-start">
      <Icon name={isKept ? 'circle-check' : 'circle-minus'} color={isKept ? 'success' : 'error'} />
      <Stack fill>
        <Text variant="small">{text}</Text>
      </Stack>
    </Stack>
  );
}
