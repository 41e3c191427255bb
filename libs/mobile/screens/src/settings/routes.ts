import type { Area } from '../navigation/types';

export type SettingsParams = Record<never, never>;

export const settingsArea: Area<SettingsParams> = {
  screens: {},
  writes: [],
};
