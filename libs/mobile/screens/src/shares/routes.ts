import type { Area } from '../navigation/types';

export type SharesTabParams = undefined;

export type SharesParams = Record<never, never>;

export const sharesArea: Area<SharesParams> = {
  screens: {},
  writes: [],
};
