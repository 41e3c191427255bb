import { procedureWrite } from '@liasse/features';
import type { Area } from '../navigation/types';
import { BundleScreen } from './bundle/BundleScreen';
import { ChecklistScreen } from './checklist/ChecklistScreen';
import { PowerOfAttorneyScreen } from './letter/PowerOfAttorneyScreen';
import { ClosedProceduresScreen } from './list/ClosedProceduresScreen';
import { ProceduresBackground } from './ProceduresBackground';

export type ProceduresTabParams = undefined;

export type ProceduresParams = {
  Checklist: { procedureId: string };
  PowerOfAttorney: { procedureId: string };
  /** With `followsJob`, a failed job is shown instead of the earlier bundle. */
  Bundle: { procedureId: string; followsJob?: boolean };
  ClosedProcedures: undefined;
};

export const proceduresArea: Area<ProceduresParams> = {
  screens: {
    Checklist: ChecklistScreen,
    PowerOfAttorney: PowerOfAttorneyScreen,
    Bundle: BundleScreen,
    ClosedProcedures: ClosedProceduresScreen,
  },
  writes: [procedureWrite],
  Background: ProceduresBackground,
};
