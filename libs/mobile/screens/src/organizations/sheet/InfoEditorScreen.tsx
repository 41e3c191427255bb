import { createUuid, usePlatform, useTranslation, useWriteQueue } from '@liasse/core';
import { deleteInfoEntryWrite, infoEntrySchema, saveInfoEntryWrite } from '@liasse/features';
import { Button, Chip, ChipRow, ConfirmSheet, Screen, Stack } from '@liasse/ui';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/types';
import { FormTextField, useZodForm } from '../../shared/form';
import { useDiscardGuard } from '../../shared/useDiscardGuard';

const SUGGESTIONS = ['contract', 'customer', 'phone', 'adviser'] as const;

export function InfoEditorScreen({ route, navigation }: ScreenProps<'InfoEditor'>): ReactElement {
  const { connectionId, entry } = route.params;
  const { t } = useTranslation();
  const queue = useWriteQueue();
  const { cryptography } = usePlatform();
  // Fixed for the screen's lifetime, so that a double tap on Save creates one entry.
  const [recordId] = useState(() => entry?.id ?? createUuid(cryptography));
  const form = useZodForm(infoEntrySchema, {
    label: entry?.label ?? '',
    value: entry?.value ?? '',
  });
  const { discardSheet, allowLeaving } = useDiscardGuard(form.formState.isDirty);
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);

  function closeEditor(): void {
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  }

  const submitForm = form.handleSubmit(async (values) => {
    const payload = { ...values, connectionId };
    await queue.enqueue(saveInfoEntryWrite, { recordId, payload });
    closeEditor();
  });

  function deleteEntry(label: string): void {
    setIsDeleteOpen(false);
    queue.discardRefusedWrites(recordId);
    void queue.enqueue(deleteInfoEntryWrite, { recordId, payload: { label } });
    closeEditor();
  }

  function applySuggestion(label: string): void {
    form.setValue('label', label, { shouldDirty: true, shouldValidate: true });
    form.setFocus('value');
  }

  return (
    <Screen
      cancel={{ label: t('common.cancel'), onPress: () => navigation.goBack() }}
      barTitle={t(entry ? 'organizations.info.edit' : 'organizations.info.add')}
      footer={
        <Button label={t('common.save')} busy={form.formState.isSubmitting} onPress={submitForm} />
      }
    >
      <Stack gap="lg">
        <FormTextField
          control={form.control}
          name="label"
          label={t('organizations.info.label')}
          onNext={() => form.setFocus('value')}
        />
        {!entry && (
          <ChipRow wrap>
            {SUGGESTIONS.map((key) => t(`organizations.info.suggestions.${key}`)).map((label) => (
              <Chip key={label} label={label} onPress={() => applySuggestion(label)} />
            ))}
          </ChipRow>
        )}
        <FormTextField
          control={form.control}
          name="value"
          label={t('organizations.info.value')}
          multiline
          autoCorrect={false}
        />
      </Stack>
      {entry && (
        <>
          <Button
            variant="destructiveText"
            icon="trash"
            label={t('organizations.info.delete')}
            onPress={() => setIsDeleteOpen(true)}
          />
          <ConfirmSheet
            visible={isDeleteOpen}
            onClose={() => setIsDeleteOpen(false)}
            title={t('organizations.info.deleteTitle', { label: entry.label })}
            message={t('organizations.info.deleteMessage')}
            confirm={{
              label: t('common.delete'),
              onPress: () => deleteEntry(entry.label),
            }}
            cancelLabel={t('common.cancel')}
            closeLabel={t('common.close')}
          />
        </>
      )}
      {discardSheet}
    </Screen>
  );
}
