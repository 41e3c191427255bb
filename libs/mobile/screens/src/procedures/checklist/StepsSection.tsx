import type { Procedure, StepCode } from '@liasse/api-client';
import { useTranslation } from '@liasse/core';
import { useEditProcedure } from '@liasse/features';
import { Card, ListRow, Section, useHaptics } from '@liasse/ui';
import type { ReactElement } from 'react';

export function StepsSection({ procedure }: { procedure: Procedure }): ReactElement | null {
  const { t } = useTranslation();
  const playHaptic = useHaptics();
  const editProcedure = useEditProcedure();
  if (procedure.steps.length === 0) return null;

  function setStepDone(stepCode: StepCode, isStepDone: boolean): void {
    const completedSteps = procedure.steps
      .filter(({ code, isDone }) => (code === stepCode ? isStepDone : isDone))
      .map(({ code }) => code);
    playHaptic?.(isStepDone ? 'success' : 'selection');
    editProcedure(procedure, { type: 'update', changes: { completedSteps } });
  }

  return (
    <Section title={t('procedures.checklist.steps')}>
      <Card>
        {procedure.steps.map(({ code, isDone }) => (
          <ListRow
            key={code}
            title={t(`procedures.steps.${code}`)}
            titleColor={isDone ? 'textMuted' : undefined}
            selected={isDone}
            onPress={procedure.state === 'closed' ? undefined : () => setStepDone(code, !isDone)}
          />
        ))}
      </Card>
    </Section>
  );
}
