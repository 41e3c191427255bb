import { buildRequirementRow, getTemplateTitle, useWordingContext } from '@liasse/features';
import { Card, ListRow, Screen } from '@liasse/ui';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/types';
import { useBackAction } from '../../shared/useBackAction';
import { ProcedureLoader } from '../ProcedureLoader';
import { ProcedureRing } from '../ProcedureRing';

export function ChecklistScreen({ route }: ScreenProps<'Checklist'>): ReactElement {
  const context = useWordingContext();
  const back = useBackAction();
  return (
    <ProcedureLoader procedureId={route.params.procedureId}>
      {(procedure) => (
        <Screen
          back={back}
          title={getTemplateTitle(procedure.templateCode, context.t)}
          actions={<ProcedureRing procedure={procedure} size={54} />}
        >
          <Card>
            {procedure.requirements.map((requirement) => {
              const row = buildRequirementRow(procedure, requirement, context);
              return <ListRow key={requirement.code} title={row.title} subtitle={row.message} />;
            })}
          </Card>
        </Screen>
      )}
    </ProcedureLoader>
  );
}
