import { useLanguage, usePlatform, useTranslation, type DatePickerProps } from '@liasse/core';
import { Button, Sheet, useTheme } from '@liasse/ui';
import { useState, type ReactElement } from 'react';

export interface DateTimeSheetProps extends Pick<
  DatePickerProps,
  'mode' | 'value' | 'minimumDate' | 'maximumDate'
> {
  visible: boolean;
  title: string;
  /** Called after `onClose`. */
  onConfirm: (value: Date) => void;
  onClose: () => void;
}

/** The system's picker: a dialog on Android, and a sheet with Done on iOS. */
export function DateTimeSheet(props: DateTimeSheetProps): ReactElement | null {
  const { visible, title, value, onConfirm, onClose, ...constraints } = props;
  const { t } = useTranslation();
  const { DatePicker, datePickerPresentation } = usePlatform().views;
  const { colors, colorScheme } = useTheme();
  const language = useLanguage();
  const [draft, setDraft] = useState<Date>();

  function closeSheet(): void {
    setDraft(undefined);
    onClose();
  }

  function confirmValue(confirmedValue: Date): void {
    closeSheet();
    onConfirm(confirmedValue);
  }

  const isDialog = datePickerPresentation === 'dialog';
  const picker = (
    <DatePicker
      {...constraints}
      value={draft ?? value}
      language={language}
      colorScheme={colorScheme}
      accentColor={colors.primary}
      onChange={isDialog ? confirmValue : setDraft}
      onDismiss={closeSheet}
    />
  );

  if (isDialog) return visible ? picker : null;
  return (
    <Sheet
      visible={visible}
      title={title}
      onClose={closeSheet}
      closeLabel={t('common.close')}
      footer={<Button label={t('common.done')} onPress={() => confirmValue(draft ?? value)} />}
    >
      {picker}
    </Sheet>
  );
}
