import { useState, type ReactElement } from 'react';

import { Button } from '../buttons/Button';
import { TextField, type TextFieldProps } from '../fields/TextField';
import { Text } from '../text/Text';
import { Sheet, type SheetBaseProps } from './Sheet';

export interface TextPromptSheetProps extends SheetBaseProps {
  message?: string;
  field: Omit<TextFieldProps, 'value' | 'onChangeText' | 'error'>;
  initialValue?: string;
  submitLabel: string;
  /** Receives the text, trimmed unless `field.secure` is set. Does not close the sheet. */
  onSubmit: (text: string) => void;
  allowEmpty?: boolean;
  busy?: boolean;
  error?: string;
}

export function TextPromptSheet(props: TextPromptSheetProps): ReactElement {
  const { visible, onClose, title, subtitle, closeLabel, busy } = props;
  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={title}
      subtitle={subtitle}
      closeLabel={closeLabel}
      dismissible={!busy}
    >
      <PromptForm {...props} />
    </Sheet>
  );
}

function PromptForm({
  message,
  field,
  initialValue = '',
  submitLabel,
  onSubmit,
  allowEmpty = false,
  busy = false,
  error,
}: TextPromptSheetProps): ReactElement {
  const [text, setText] = useState(initialValue);
  const submittedText = field.secure ? text : text.trim();
  const isValid = allowEmpty || submittedText !== '';

  function handleSubmit(): void {
    if (isValid && !busy) {
      onSubmit(submittedText);
    }
  }

  return (
    <>
      {message ? (
        <Text variant="small" color="textMuted">
          {message}
        </Text>
      ) : null}
      <TextField
        autoFocus
        enterKeyHint="done"
        {...field}
        value={text}
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
        error={error}
      />
      <Button label={submitLabel} disabled={!isValid} busy={busy} onPress={handleSubmit} />
    </>
  );
}
