import type { Area } from '../navigation/types';

export type RemindersTabParams = undefined;

export type RemindersParams = Record<never, never>;

export const remindersArea: Area<RemindersParams> = {
  screens: {},
  writes: [],
};
