import type { Document, Procedure, ProcedureRequirement } from '@liasse/api-client';
import { useTranslation } from '@liasse/core';
import {
  getRequirementTitle,
  isAcceptedKind,
  isAllowedInProcedure,
  MAX_BUNDLE_DOCUMENT_COUNT,
  takesSeveralDocuments,
} from '@liasse/features';
import { Chip, ChipRow } from '@liasse/ui';
import { useState, type ReactElement } from 'react';
import { DocumentChooserSheet } from '../../documents/DocumentChooserSheet';

interface RequirementChooserProps {
  procedure: Procedure;
  requirement: ProcedureRequirement;
  visible: boolean;
  onClose: () => void;
  onConfirm: (docIds: string[]) => void;
}

export function RequirementChooser({
  procedure,
  requirement,
  ...sheetProps
}: RequirementChooserProps): ReactElement {
  const { t } = useTranslation();
  const [isTypeFiltered, setIsTypeFiltered] = useState(true);
  const currentIds = requirement.isPicked ? requirement.pickedDocIds : requirement.docIds;

  function isListed(document: Document): boolean {
    const isSuitable = isAcceptedKind(requirement, document) || currentIds.includes(document.id);
    return isAllowedInProcedure(procedure, document) && (isSuitable || !isTypeFiltered);
  }

  return (
    <DocumentChooserSheet
      {...sheetProps}
      title={getRequirementTitle(requirement, t)}
      filter={isListed}
      maxCount={takesSeveralDocuments(requirement) ? MAX_BUNDLE_DOCUMENT_COUNT : 1}
      initialIds={currentIds}
      empty={
        isTypeFiltered
          ? {
              icon: 'file-search',
              title: t('procedures.row.noSuitable'),
              message: t('procedures.row.noSuitableHint'),
              action: {
                label: t('procedures.row.showAll'),
                onPress: () => setIsTypeFiltered(false),
              },
            }
          : undefined
      }
    >
      <ChipRow wrap>
        <Chip
          icon="list-filter"
          label={t('procedures.row.suitableOnly')}
          selected={isTypeFiltered}
          onPress={() => setIsTypeFiltered(!isTypeFiltered)}
        />
      </ChipRow>
    </DocumentChooserSheet>
  );
}
