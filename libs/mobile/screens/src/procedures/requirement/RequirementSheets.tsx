import type {
  Document,
  Procedure,
  ProcedureRequirement,
  RequirementChoice,
} from '@liasse/api-client';
import {
  describeAddition,
  describeRequirement,
  getRequirementTitle,
  getUploadPreset,
  isAllowedInProcedure,
  useDocuments,
  useEditProcedure,
  useUploadResults,
  useWordingContext,
} from '@liasse/features';
import { Card, Sheet } from '@liasse/ui';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { DocumentRow } from '../../documents/DocumentRow';
import type { DocumentDateField } from '../../documents/useDocumentDatePrompt';
import { AddToChecklistMenu } from '../AddToChecklistMenu';
import { IssueDateButtons } from './IssueDateButtons';
import { RequirementChooser } from './RequirementChooser';
import { RequirementDetailsSheet } from './RequirementDetailsSheet';

export type RequirementSheetName = 'details' | 'add' | 'addOtherSide' | 'choose';

interface RequirementSheetsProps {
  procedure: Procedure;
  requirement: ProcedureRequirement;
  openSheet: RequirementSheetName | undefined;
  onChangeSheet: (name: RequirementSheetName | undefined) => void;
  onPromptForDate: (document: Document, field: DocumentDateField) => void;
}

/** The sheets of one checklist row, and what follows an upload started from them. */
export function RequirementSheets(props: RequirementSheetsProps): ReactElement {
  const { procedure, requirement, openSheet, onChangeSheet, onPromptForDate } = props;
  const context = useWordingContext();
  const { t } = context;
  const editProcedure = useEditProcedure();
  const isFocused = useIsFocused();
  const library = useDocuments().data;
  const results = useUploadResults();
  // The date question is asked once, and only for the uploads confirmed while this row is mounted.
  const [ignoredResults, setIgnoredResults] = useState(results);
  const closeSheet = (): void => onChangeSheet(undefined);
  const isAddingOtherSide = openSheet === 'addOtherSide';

  const rowResults = results.filter(
    ({ target }) =>
      target?.procedureId === procedure.id && target.requirement?.code === requirement.code,
  );
  const undatedDocument = rowResults
    .filter((result) => requirement.maxAgeMonths !== null && !ignoredResults.includes(result))
    .flatMap(({ document }) => library?.find(({ id }) => id === document.id) ?? [])
    .filter((document) => isAllowedInProcedure(procedure, document))
    .find(
      ({ issuedAt, isBundleable, processingState }) =>
        !issuedAt && isBundleable && processingState !== 'pending',
    );

  function saveChoice(choice: RequirementChoice): void {
    editProcedure(procedure, { type: 'choose', code: requirement.code, choice });
  }

  function dismissDateQuestion(): void {
    const askedResults = rowResults.filter(({ document }) => document.id === undatedDocument?.id);
    setIgnoredResults([...ignoredResults, ...askedResults]);
  }

  return (
    <>
      <RequirementDetailsSheet
        procedure={procedure}
        requirement={requirement}
        visible={openSheet === 'details'}
        onClose={closeSheet}
        onAdd={() => onChangeSheet('add')}
        onChoose={() => onChangeSheet('choose')}
        onSaveChoice={saveChoice}
        onPromptForDate={onPromptForDate}
      />
      <AddToChecklistMenu
        visible={openSheet === 'add' || isAddingOtherSide}
        onClose={closeSheet}
        title={
          isAddingOtherSide
            ? t('procedures.row.addOtherSide')
            : describeAddition(requirement, context)
        }
        subtitle={describeRequirement(requirement, t)}
        preset={{
          ...getUploadPreset(requirement),
          target: { procedureId: procedure.id, requirement, isOtherSide: isAddingOtherSide },
        }}
        onChoose={() => onChangeSheet('choose')}
      />
      <RequirementChooser
        procedure={procedure}
        requirement={requirement}
        visible={openSheet === 'choose'}
        onClose={closeSheet}
        onConfirm={(docIds) => saveChoice({ docIds })}
      />
      <Sheet
        visible={undatedDocument !== undefined && isFocused}
        onClose={dismissDateQuestion}
        closeLabel={t('common.close')}
        title={t('procedures.row.dateTitle')}
        subtitle={t('procedures.row.dateMessage')}
      >
        {undatedDocument && (
          <>
            <Card>
              <DocumentRow
                document={undatedDocument}
                subtitle={getRequirementTitle(requirement, t)}
              />
            </Card>
            <IssueDateButtons
              document={undatedDocument}
              onPickDate={() => {
                dismissDateQuestion();
                onPromptForDate(undatedDocument, 'issuedAt');
              }}
            />
          </>
        )}
      </Sheet>
    </>
  );
}
