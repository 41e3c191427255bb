import type { Procedure } from '@liasse/api-client';
import { useTranslation } from '@liasse/core';
import { getProcedureProgress } from '@liasse/features';
import { ProgressRing, type ProgressRingProps } from '@liasse/ui';
import type { ReactElement } from 'react';

interface ProcedureRingProps extends Pick<ProgressRingProps, 'size' | 'onBrand'> {
  procedure: Procedure;
}

export function ProcedureRing({ procedure, ...props }: ProcedureRingProps): ReactElement {
  const { t } = useTranslation();
  const { satisfiedCount, requiredCount, missingCount } = getProcedureProgress(procedure);
  return (
    <ProgressRing
      {...props}
      progress={satisfiedCount / requiredCount}
      label={missingCount > 0 ? `${satisfiedCount}/${requiredCount}` : undefined}
      accessibilityLabel={t('procedures.list.progress', { satisfiedCount, requiredCount })}
    />
  );
}
