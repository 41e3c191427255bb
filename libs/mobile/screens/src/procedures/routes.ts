import type { Area } from '../navigation/types';

export type ProceduresTabParams = undefined;

export type ProceduresParams = Record<never, never>;

export const proceduresArea: Area<ProceduresParams> = {
  screens: {},
  writes: [],
};
