import type { Area } from '../navigation/types';

export type HomeTabParams = undefined;

export type HomeParams = Record<never, never>;

export const homeArea: Area<HomeParams> = {
  screens: {},
  writes: [],
};
