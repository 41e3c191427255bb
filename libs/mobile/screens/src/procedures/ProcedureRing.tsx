import type { Procedure } from '@liasse/api-client';
import { useTranslation } from '@liasse/core';
import { getProcedureProgress } from '@liasse/features';
import { ProgressRing, type ProgressRingProps } from '@liasse/ui';
import type { ReactElement } from 'react';

interface ProcedureRingProps extends Pick<ProgressRingProps, 'size' | 'onBrand'> {
  procedure: Procedure;
  /** Shows a check instead of "2/2". */
  checkWhenComplete?: boolean;
}

export function ProcedureRing({
  procedure,
  checkWhenComplete,
  ...props
}: ProcedureRingProps): ReactElement {
  const { t } = useTranslation();
  const { satisfiedCount, requiredCount, missingCount } = getProcedureProgress(procedure);
  return (
    <ProgressRing
      {...props}
      progress={satisfiedCount / requiredCount}
      label={
        checkWhenComplete && missingCount === 0 ? undefined : `${satisfiedCount}/${requiredCount}`
      }
      accessibilityLabel={t('procedures.list.progress', { satisfiedCount, requiredCount })}
    />
  );
}
