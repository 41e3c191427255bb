import { taskWrite } from '@liasse/features';
import type { Area } from '../navigation/types';
import { RemindersBackground } from './RemindersBackground';
import { TaskEditorScreen } from './editor/TaskEditorScreen';
import { TaskScreen } from './task/TaskScreen';

export type RemindersTabParams = undefined;

export type RemindersParams = {
  Task: { taskId: string };
  /** Without `taskId`, a new task, for the organization of `connectionId` if given. */
  TaskEditor: { taskId?: string; connectionId?: string };
};

export const remindersArea: Area<RemindersParams> = {
  screens: { Task: TaskScreen, TaskEditor: TaskEditorScreen },
  writes: [taskWrite],
  Background: RemindersBackground,
};
