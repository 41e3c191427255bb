import type { Procedure } from '@liasse/api-client';
import {
  describeBundleFailure,
  getTemplateTitle,
  isBuildingBundle,
  useWordingContext,
} from '@liasse/features';
import { EmptyState, ProgressBar, Screen, Stack } from '@liasse/ui';
import type { ReactElement } from 'react';
import { useAppNavigation, type ScreenProps } from '../../navigation/types';
import { ConnectionStrip } from '../../shared/ConnectionStrip';
import { useBackAction } from '../../shared/useBackAction';
import { ProcedureLoader } from '../ProcedureLoader';
import { useCompletionHaptic } from '../useCompletionHaptic';
import { BundleFailureView } from './BundleFailureView';
import { BundleHeader } from './BundleHeader';
import { FinishedBundle } from './FinishedBundle';

export function BundleScreen({ route }: ScreenProps<'Bundle'>): ReactElement {
  const { procedureId, followsJob = false } = route.params;
  return (
    <ProcedureLoader procedureId={procedureId}>
      {(procedure) => <Bundle procedure={procedure} followsJob={followsJob} />}
    </ProcedureLoader>
  );
}

function Bundle(props: { procedure: Procedure; followsJob: boolean }): ReactElement {
  const { procedure, followsJob } = props;
  const context = useWordingContext();
  const { t } = context;
  const navigation = useAppNavigation();
  const back = useBackAction(getTemplateTitle(procedure.templateCode, t));
  const isBuilding = isBuildingBundle(procedure);
  const failure = followsJob ? describeBundleFailure(procedure, context) : null;
  useCompletionHaptic(procedure.bundleJob?.state === 'succeeded');

  if (procedure.bundle && !isBuilding && !failure) {
    return (
      <FinishedBundle
        procedure={procedure}
        bundle={procedure.bundle}
        back={back}
        onRebuildRequested={() => navigation.setParams({ followsJob: true })}
      />
    );
  }

  return (
    <Screen back={back} banner={<ConnectionStrip />}>
      {isBuilding && (
        <Stack gap="xl">
          <BundleHeader
            title={t('procedures.bundle.building')}
            subtitle={t('procedures.bundle.buildingHint')}
          />
          <ProgressBar
            progress={(procedure.bundleJob?.progressPercent ?? 0) / 100}
            accessibilityLabel={t('procedures.bundle.building')}
          />
        </Stack>
      )}
      {failure && <BundleFailureView procedure={procedure} failure={failure} />}
      {!isBuilding && !failure && (
        <EmptyState
          icon="file-x"
          title={t('procedures.bundle.noneTitle')}
          message={t('procedures.bundle.none')}
          action={{ label: t('procedures.bundle.backToChecklist'), onPress: back.onPress }}
        />
      )}
    </Screen>
  );
}
