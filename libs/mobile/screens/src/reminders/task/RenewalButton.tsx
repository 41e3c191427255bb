import type { TemplateCode } from '@liasse/api-client';
import { useTranslation } from '@liasse/core';
import { useProcedures, useQueuedProcedureCreations, useStartProcedure } from '@liasse/features';
import { Button } from '@liasse/ui';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/types';

/** Opens the renewal that is in progress, or starts one. */
export function RenewalButton({ templateCode }: { templateCode: TemplateCode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const startProcedure = useStartProcedure();
  const { data: procedures = [], isLoading } = useProcedures();
  const renewal = [
    ...procedures.filter(({ state }) => state !== 'closed'),
    ...useQueuedProcedureCreations(),
  ].find((procedure) => procedure.templateCode === templateCode);

  return (
    <Button
      icon="list-checks"
      busy={isLoading}
      label={t(renewal ? 'reminders.renewal.resume' : 'reminders.renewal.start')}
      onPress={() =>
        navigation.navigate('Checklist', {
          procedureId: renewal?.id ?? startProcedure(templateCode),
        })
      }
    />
  );
}
