import type { TFunction } from '@liasse/core';
import { groupTasks, type ListedTask } from '@liasse/features';
import type { SectionHeaderProps } from '@liasse/ui';

interface TitledTaskSection extends SectionHeaderProps {
  key: string;
  items: ListedTask[];
}

export function buildTaskSections(
  tasks: ListedTask[],
  currentTime: number,
  t: TFunction,
): TitledTaskSection[] {
  return groupTasks(tasks, currentTime).map(({ key, items }) => ({
    key,
    items,
    title: t(`reminders.sections.${key}`),
    count: items.length,
    tone: key === 'overdue' ? 'error' : 'neutral',
  }));
}
