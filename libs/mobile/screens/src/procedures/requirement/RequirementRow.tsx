import type { MissingReason, Procedure, ProcedureRequirement } from '@liasse/api-client';
import { useIsOnline, useTranslation } from '@liasse/core';
import {
  buildRequirementRow,
  useEditProcedure,
  useIsRequirementQueued,
  useWordingContext,
} from '@liasse/features';
import type { RequirementFix, RequirementRowModel } from '@liasse/features';
import { Button, DocumentThumbnail, ListRow, Spinner, Stack, StatusPill } from '@liasse/ui';
import type { IconName } from '@liasse/ui';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Thumbnail } from '../../documents/Thumbnail';
import { useDocumentDatePrompt } from '../../documents/useDocumentDatePrompt';
import { useUnlockPrompt } from '../../documents/useUnlockPrompt';
import { QueuedIcon } from '../../shared/QueuedIcon';
import { REQUIREMENT_ICONS } from '../icons';
import { ReadyIcon } from '../ReadyIcon';
import { IssueDateButtons } from './IssueDateButtons';
import { RequirementSheets, type RequirementSheetName } from './RequirementSheets';
import { SyncOffer } from './SyncOffer';

const REASON_ICONS = {
  no_candidate: null,
  max_age_exceeded: 'clock-alert',
  expired: 'clock-alert',
  issue_date_missing: 'calendar',
  incomplete_series: null,
  not_bundleable: 'file-lock',
  processing: 'scan-line',
} satisfies Record<MissingReason, IconName | null>;

interface RequirementRowProps {
  procedure: Procedure;
  requirement: ProcedureRequirement;
}

export function RequirementRow({ procedure, requirement }: RequirementRowProps): ReactElement {
  const context = useWordingContext();
  const { t } = context;
  const editProcedure = useEditProcedure();
  const { promptForDate, askIdCardQuestion, datePrompt } = useDocumentDatePrompt();
  const { promptForPassword, unlockPrompt } = useUnlockPrompt();
  const isQueued = useIsRequirementQueued(procedure.id, requirement);
  const [openSheet, setOpenSheet] = useState<RequirementSheetName>();
  const row = buildRequirementRow(procedure, requirement, context);
  const fix: RequirementFix | null = isQueued ? null : row.fix;
  const { code, reason, syncConnectionId } = requirement;

  // One dominant button: only the first missing required document has it.
  const isNextStep =
    requirement ===
    procedure.requirements.find((item) => item.isRequired && item.status === 'missing');

  function renderAction(): ReactElement | null {
    switch (fix?.type) {
      case 'add':
        return (
          <Button
            compact
            variant={isNextStep ? 'primary' : 'secondary'}
            label={t('procedures.row.add')}
            accessibilityLabel={fix.accessibilityLabel}
            onPress={() => setOpenSheet('add')}
          />
        );
      case 'include':
        return (
          <Button
            compact
            variant="secondary"
            label={t('procedures.row.include')}
            accessibilityLabel={t('procedures.row.includeItem', { title: row.title })}
            onPress={() =>
              editProcedure(procedure, { type: 'choose', code, choice: { isSkipped: false } })
            }
          />
        );
      default:
        return null;
    }
  }

  function renderFooter(): ReactElement | null {
    switch (fix?.type) {
      case 'add':
        return reason === 'max_age_exceeded' && syncConnectionId ? (
          <SyncOffer connectionId={syncConnectionId} />
        ) : null;
      case 'setIssueDate':
        return (
          <IssueDateButtons
            compact
            document={fix.document}
            onPickDate={() => promptForDate(fix.document, 'issuedAt')}
          />
        );
      case 'addOtherSide':
        return renderFooterButton(t('procedures.row.addOtherSide'), 'id-card', () =>
          setOpenSheet('addOtherSide'),
        );
      case 'setExpiryDate':
        return renderFooterButton(t('procedures.row.setExpiry'), 'calendar-plus', () =>
          promptForDate(fix.document, 'expiresAt'),
        );
      case 'askIdCardQuestion':
        return renderFooterButton(t('procedures.row.checkCard'), 'id-card', () =>
          askIdCardQuestion(fix.document),
        );
      case 'unlock':
        return renderFooterButton(t('documents.locked.unlock'), 'lock-open', () =>
          promptForPassword(fix.document),
        );
      default:
        return null;
    }
  }

  return (
    <>
      <ListRow
        title={row.title}
        titleColor={requirement.status === 'skipped' ? 'textMuted' : undefined}
        subtitle={row.message}
        subtitleTone={row.messageTone}
        leading={<RowThumbnail requirement={requirement} row={row} />}
        statusIcon={renderStatus(requirement, isQueued)}
        trailingAction={renderAction()}
        footer={renderFooter()}
        onPress={() => setOpenSheet('details')}
      >
        {row.periods.length > 0 && (
          <Stack direction="row" gap="xs" wrap style={styles.periods}>
            {row.periods.map((period) => (
              <StatusPill key={period.label} {...period} />
            ))}
          </Stack>
        )}
      </ListRow>
      <RequirementSheets
        procedure={procedure}
        requirement={requirement}
        openSheet={openSheet}
        onChangeSheet={setOpenSheet}
        onPromptForDate={promptForDate}
      />
      {datePrompt}
      {unlockPrompt}
    </>
  );
}

function renderFooterButton(label: string, icon: IconName, onPress: () => void): ReactElement {
  return <Button compact variant="secondary" icon={icon} label={label} onPress={onPress} />;
}

function renderStatus(requirement: ProcedureRequirement, isQueued: boolean): ReactElement | null {
  if (isQueued || requirement.reason === 'processing') return <PendingIcon isQueued={isQueued} />;
  return requirement.status === 'matched' ? <ReadyIcon /> : null;
}

function PendingIcon({ isQueued }: { isQueued: boolean }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return isQueued && !isOnline ? <QueuedIcon /> : <Spinner label={t('common.loading')} />;
}

interface RowThumbnailProps {
  requirement: ProcedureRequirement;
  row: RequirementRowModel;
}

function RowThumbnail({ requirement: { code, reason }, row }: RowThumbnailProps): ReactElement {
  if (row.document) return <Thumbnail document={row.document} />;
  const icon = (reason && REASON_ICONS[reason]) ?? REQUIREMENT_ICONS[code];
  return <DocumentThumbnail missing icon={icon} tone={row.messageTone} />;
}

const styles = StyleSheet.create({ periods: { paddingTop: 3 } });
