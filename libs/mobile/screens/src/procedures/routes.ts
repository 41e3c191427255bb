import { procedureWrite } from '@liasse/features';
import type { Area } from '../navigation/types';
import { ChecklistScreen } from './checklist/ChecklistScreen';
import { ClosedProceduresScreen } from './list/ClosedProceduresScreen';

export type ProceduresTabParams = undefined;

export type ProceduresParams = {
  Checklist: { procedureId: string };
  ClosedProcedures: undefined;
};

export const proceduresArea: Area<ProceduresParams> = {
  screens: { Checklist: ChecklistScreen, ClosedProcedures: ClosedProceduresScreen },
  writes: [procedureWrite],
};
