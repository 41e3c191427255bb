import type { Document, Procedure } from '@liasse/api-client';
import { useTranslation } from '@liasse/core';
import { isAllowedInProcedure } from '@liasse/features';
import { showFlashMessage } from '@liasse/ui';
import type { ComponentProps, ReactElement } from 'react';
import { AddDocumentsMenu } from '../intake/AddDocumentsMenu';

interface AddToChecklistMenuProps extends ComponentProps<typeof AddDocumentsMenu> {
  procedure: Procedure;
  onChoose: () => void;
  /** Receives only the documents that `procedure` may contain. */
  onAdded: (documents: Document[]) => void;
}

/** Upload, scan, or choose from the safe. */
export function AddToChecklistMenu(props: AddToChecklistMenuProps): ReactElement {
  const { procedure, onChoose, onAdded, ...menuProps } = props;
  const { t } = useTranslation();

  function reportAllowedDocuments(documents: Document[]): void {
    const allowed = documents.filter((document) => isAllowedInProcedure(procedure, document));
    if (allowed.length > 0) onAdded(allowed);
    if (allowed.length < documents.length) {
      showFlashMessage({ message: t('errors.document_forbidden'), tone: 'warning' });
    }
  }

  return (
    <AddDocumentsMenu
      {...menuProps}
      onAdded={reportAllowedDocuments}
      extraItems={[
        {
          icon: 'files',
          label: t('procedures.row.choose'),
          description: t('procedures.row.chooseHint'),
          onPress: onChoose,
        },
      ]}
    />
  );
}
