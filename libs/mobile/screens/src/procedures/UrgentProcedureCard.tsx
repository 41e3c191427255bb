import { useTranslation } from '@liasse/core';
import { describeNextStep, getTemplateTitle, useProcedures } from '@liasse/features';
import { HeroCard } from '@liasse/ui';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../navigation/types';
import { ProcedureRing } from './ProcedureRing';

/** Home's card. Renders nothing while no procedure is in progress. */
export function UrgentProcedureCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const procedure = useProcedures().data?.find(({ state }) => state !== 'closed');
  if (!procedure) return null;

  return (
    <HeroCard
      title={getTemplateTitle(procedure.templateCode, t)}
      subtitle={describeNextStep(procedure, t)}
      leading={<ProcedureRing procedure={procedure} size={48} onBrand checkWhenComplete />}
      onPress={() => navigation.navigate('Checklist', { procedureId: procedure.id })}
    />
  );
}
