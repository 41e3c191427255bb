import type { Area } from '../navigation/types';

export type DocumentsTabParams = undefined;

export type DocumentsParams = Record<never, never>;

export const documentsArea: Area<DocumentsParams> = {
  screens: {},
  writes: [],
};
