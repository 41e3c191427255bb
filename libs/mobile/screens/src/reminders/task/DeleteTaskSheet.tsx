import { useTranslation } from '@liasse/core';
import { useEditTask, type ListedTask } from '@liasse/features';
import { ConfirmSheet, showFlashMessage } from '@liasse/ui';
import type { ReactElement } from 'react';

interface DeleteTaskSheetProps {
  task: ListedTask;
  visible: boolean;
  onClose: () => void;
  onDeleted: () => void;
}

export function DeleteTaskSheet(props: DeleteTaskSheetProps): ReactElement {
  const { task, visible, onClose, onDeleted } = props;
  const { t } = useTranslation();
  const editTask = useEditTask();
  const removed = [t('reminders.deletion.reminder')];
  const kept: string[] = [];
  if (task.procedureId && task.kind !== 'task') removed.push(t('reminders.deletion.procedureDate'));
  if (task.procedureId) kept.push(t('reminders.deletion.procedure'));
  if (task.documentId) kept.push(t('reminders.deletion.document'));

  function deleteTask(): void {
    onClose();
    onDeleted();
    editTask(task, { type: 'delete' });
    showFlashMessage({ message: t('reminders.deletion.done'), icon: 'trash' });
  }

  return (
    <ConfirmSheet
      visible={visible}
      onClose={onClose}
      title={t('reminders.deletion.title', { title: task.title })}
      removed={removed}
      kept={kept}
      confirm={{ label: t('common.delete'), onPress: deleteTask }}
      cancelLabel={t('common.cancel')}
      closeLabel={t('common.close')}
    />
  );
}
