import type { Procedure } from '@liasse/api-client';
import {
  describeBundleFailure,
  getProcedureProgress,
  getTemplateTitle,
  useWordingContext,
} from '@liasse/features';
import { Card, Notice, Screen, Section, useIsLargeText } from '@liasse/ui';
import { useNavigationState } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useAppNavigation, type ScreenProps } from '../../navigation/types';
import { ConnectionStrip } from '../../shared/ConnectionStrip';
import { useBackAction } from '../../shared/useBackAction';
import { LetterRow } from '../letter/LetterRow';
import { ProcedureLoader } from '../ProcedureLoader';
import { ProcedureRing } from '../ProcedureRing';
import { RequirementRow } from '../requirement/RequirementRow';
import { useCompletionHaptic } from '../useCompletionHaptic';
import { ChecklistFooter } from './ChecklistFooter';
import { ChecklistMenu } from './ChecklistMenu';
import { ExtrasSection } from './ExtrasSection';
import { ScheduleChips } from './ScheduleChips';
import { SourcesSection } from './SourcesSection';
import { StepsSection } from './StepsSection';

export function ChecklistScreen({ route }: ScreenProps<'Checklist'>): ReactElement {
  return (
    <ProcedureLoader procedureId={route.params.procedureId}>
      {(procedure) => <Checklist key={procedure.id} procedure={procedure} />}
    </ProcedureLoader>
  );
}

function Checklist({ procedure }: { procedure: Procedure }): ReactElement {
  const { t } = useWordingContext();
  const isAboveProceduresTab = useNavigationState(({ routes }) => {
    const tabs = routes[0]?.state;
    return routes[1]?.name === 'Checklist' && tabs?.routes[tabs.index ?? 0]?.name === 'Procedures';
  });
  const back = useBackAction(isAboveProceduresTab ? t('common.tabs.procedures') : undefined);
  const isLargeText = useIsLargeText();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  useCompletionHaptic(getProcedureProgress(procedure).missingCount === 0);

  const required = procedure.requirements.filter(({ isRequired }) => isRequired);
  const recommended = procedure.requirements.filter(({ isRequired }) => !isRequired);
  const renderRows = (requirements: Procedure['requirements']): ReactElement[] =>
    requirements.map((requirement) => (
      <RequirementRow key={requirement.code} procedure={procedure} requirement={requirement} />
    ));

  return (
    <Screen
      back={back}
      menu={{ label: t('procedures.checklist.more'), onPress: () => setIsMenuVisible(true) }}
      title={getTemplateTitle(procedure.templateCode, t)}
      subtitle={procedure.label ?? undefined}
      actions={!isLargeText && <ProcedureRing procedure={procedure} size={54} />}
      banner={<ConnectionStrip />}
      footer={<ChecklistFooter procedure={procedure} />}
    >
      {procedure.state !== 'closed' && <ScheduleChips procedure={procedure} />}
      <StateNotice procedure={procedure} />
      <Section title={t('procedures.checklist.required')}>
        <Card>
          {procedure.form && <LetterRow procedure={procedure} />}
          {renderRows(required)}
        </Card>
      </Section>
      {recommended.length > 0 && (
        <Section title={t('procedures.checklist.recommended')}>
          <Card>{renderRows(recommended)}</Card>
        </Section>
      )}
      {procedure.notes.map((code) => (
        <Notice
          key={code}
          plain
          icon={code === 'bank_statements_forbidden' ? 'shield-check' : 'info'}
          message={t(`procedures.notes.${code}`)}
        />
      ))}
      <StepsSection procedure={procedure} />
      <ExtrasSection procedure={procedure} />
      <SourcesSection templateCode={procedure.templateCode} />
      <ChecklistMenu
        procedure={procedure}
        visible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
      />
    </Screen>
  );
}

function StateNotice({ procedure }: { procedure: Procedure }): ReactElement | null {
  const context = useWordingContext();
  const { t, today, formatDate } = context;
  const navigation = useAppNavigation();
  const procedureId = procedure.id;
  const failure = describeBundleFailure(procedure, context);

  if (procedure.state === 'closed') {
    const date = formatDate(procedure.closedAt ?? today, 'long');
    return <Notice icon="archive" message={t('procedures.checklist.closedNotice', { date })} />;
  }
  if (failure && procedure.state !== 'bundled') {
    return (
      <Notice
        tone="warning"
        title={t('procedures.failure.lastAttempt')}
        message={failure.title}
        action={{
          label: t('procedures.failure.details'),
          onPress: () => navigation.navigate('Bundle', { procedureId, followsJob: true }),
        }}
      />
    );
  }
  if (!procedure.isBundleOutdated) return null;
  return (
    <Notice
      tone="warning"
      icon="history"
      title={t('procedures.bundle.outdated')}
      message={t('procedures.bundle.outdatedHint')}
      action={{
        label: t('procedures.bundle.openOutdated'),
        onPress: () => navigation.navigate('Bundle', { procedureId }),
      }}
    />
  );
}
