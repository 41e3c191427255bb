import type {
  Document,
  Procedure,
  ProcedureRequirement,
  RequirementChoice,
} from '@liasse/api-client';
import { useTranslation } from '@liasse/core';
import { describeRequirement, findProcedureDocuments, getRequirementTitle } from '@liasse/features';
import { Card, ListRow, Sheet, type MenuItem } from '@liasse/ui';
import type { ReactElement } from 'react';
import { DocumentRow } from '../../documents/DocumentRow';
import type { DocumentDateField } from '../../documents/useDocumentDatePrompt';
import { useAppNavigation } from '../../navigation/types';

interface RequirementDetailsSheetProps {
  procedure: Procedure;
  requirement: ProcedureRequirement;
  visible: boolean;
  onClose: () => void;
  onAdd: () => void;
  onChoose: () => void;
  onSaveChoice: (choice: RequirementChoice) => void;
  onPromptForDate: (document: Document, field: DocumentDateField) => void;
}

export function RequirementDetailsSheet(props: RequirementDetailsSheetProps): ReactElement {
  const { procedure, requirement, visible, onClose, onSaveChoice, onPromptForDate } = props;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { docIds, pickedDocIds, nearestDocId, isRequired } = requirement;
  const documentIds = new Set([
    ...docIds,
    ...pickedDocIds,
    ...(nearestDocId ? [nearestDocId] : []),
  ]);
  const documents = findProcedureDocuments(procedure, [...documentIds]);
  const onlyDocument = documents.length === 1 ? documents[0] : undefined;

  const actions: (MenuItem | false | undefined)[] = [
    { icon: 'files', label: t('procedures.row.choose'), onPress: props.onChoose },
    { icon: 'upload', label: t('procedures.row.addNew'), onPress: props.onAdd },
    requirement.isPicked && {
      icon: 'sparkles',
      label: t('procedures.row.restore'),
      onPress: () => onSaveChoice({ docIds: null }),
    },
    requirement.maxAgeMonths !== null &&
      onlyDocument && {
        icon: 'calendar',
        label: t('procedures.row.editDate'),
        onPress: () => onPromptForDate(onlyDocument, 'issuedAt'),
      },
    requirement.maxYearsExpired !== null &&
      onlyDocument && {
        icon: 'calendar',
        label: t('procedures.row.editExpiry'),
        onPress: () => onPromptForDate(onlyDocument, 'expiresAt'),
      },
    requirement.isSkippable &&
      requirement.status !== 'skipped' && {
        icon: isRequired ? 'skip-forward' : 'circle-minus',
        label: t(isRequired ? 'procedures.row.skip' : 'procedures.row.leaveOut'),
        onPress: () => onSaveChoice({ isSkipped: true }),
      },
  ];

  const closeThen = (action: () => void) => (): void => {
    onClose();
    action();
  };

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      closeLabel={t('common.close')}
      title={getRequirementTitle(requirement, t)}
      subtitle={describeRequirement(requirement, t)}
    >
      {documents.length > 0 && (
        <Card>
          {documents.map((document) => (
            <DocumentRow
              key={document.id}
              document={document}
              onPress={closeThen(() =>
                navigation.navigate('DocumentViewer', { documentId: document.id }),
              )}
            />
          ))}
        </Card>
      )}
      {procedure.state !== 'closed' && (
        <Card>
          {actions.map(
            (action) =>
              action && (
                <ListRow
                  key={action.label}
                  icon={action.icon}
                  title={action.label}
                  onPress={closeThen(action.onPress)}
                />
              ),
          )}
        </Card>
      )}
    </Sheet>
  );
}
