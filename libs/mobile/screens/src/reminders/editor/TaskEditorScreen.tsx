import { usePlatform, useTranslation } from '@liasse/core';
import {
  createTaskFormSchema,
  EMPTY_TASK_FORM,
  getTaskChanges,
  toTaskFields,
  toTaskFormValues,
  useEditTask,
} from '@liasse/features';
import type { ListedTask, TaskFormValues } from '@liasse/features';
import { Button, Screen, Stack } from '@liasse/ui';
import { useRef, useState, type ReactElement } from 'react';
import { useAppNavigation, type ScreenProps } from '../../navigation/types';
import { FormTextField, useZodForm } from '../../shared/form';
import { useDiscardGuard } from '../../shared/useDiscardGuard';
import { TaskLoader } from '../task/TaskLoader';
import { DueFields, KindField, OrganizationField } from './TaskFields';
import { ReminderFields } from './ReminderFields';

export function TaskEditorScreen({ route }: ScreenProps<'TaskEditor'>): ReactElement {
  const { taskId, connectionId } = route.params;
  if (!taskId) return <TaskForm connectionId={connectionId} />;
  return <TaskLoader taskId={taskId}>{(task) => <TaskForm task={task} />}</TaskLoader>;
}

interface TaskFormProps {
  task?: ListedTask;
  connectionId?: string;
}

function TaskForm({ task, connectionId }: TaskFormProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const navigation = useAppNavigation();
  const editTask = useEditTask();
  const [initialValues] = useState(() =>
    task ? toTaskFormValues(task) : { ...EMPTY_TASK_FORM, connectionId: connectionId ?? null },
  );
  const schema = createTaskFormSchema(initialValues, () => clock.getTime());
  const { control, handleSubmit, formState } = useZodForm(schema, initialValues);
  const { discardSheet, allowLeaving } = useDiscardGuard(formState.isDirty);
  const isSaved = useRef(false);
  // A procedure or a document decides the kind of its tasks, and a document decides the date.
  const isStandalone = !task?.procedureId && !task?.documentId;

  function saveTask(values: TaskFormValues): void {
    // The button stays pressable while the screen slides away.
    if (isSaved.current) return;
    isSaved.current = true;
    const changes = getTaskChanges(initialValues, values);
    if (!task) editTask(values, { type: 'create', fields: toTaskFields(values) });
    else if (Object.keys(changes).length > 0) editTask(task, { type: 'update', changes });
    allowLeaving();
    navigation.goBack();
  }

  return (
    <Screen
      cancel={{ label: t('common.cancel'), onPress: () => navigation.goBack() }}
      barTitle={t(task ? 'reminders.editor.editTitle' : 'reminders.editor.newTitle')}
      footer={<Button label={t('common.save')} onPress={() => void handleSubmit(saveTask)()} />}
    >
      <Stack gap="lg">
        <FormTextField
          control={control}
          name="title"
          label={t('reminders.editor.title')}
          placeholder={t('reminders.editor.titlePlaceholder')}
          autoFocus={!task}
          returnKeyType="done"
        />
        {isStandalone && <KindField control={control} />}
        {!task?.documentId && (
          <DueFields control={control} isProcedureDate={Boolean(task?.procedureId)} />
        )}
        <ReminderFields control={control} createdAt={task?.createdAt} />
        {isStandalone && <OrganizationField control={control} />}
      </Stack>
      {discardSheet}
    </Screen>
  );
}
