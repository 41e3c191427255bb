import { useTranslation } from '@liasse/core';
import { useClearNewMarks, useDocument } from '@liasse/features';
import { ListState, Screen } from '@liasse/ui';
import { useEffect, type ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/types';
import { useListState } from '../../shared/QueryState';
import { useBackAction } from '../../shared/useBackAction';
import { DocumentViewer } from './DocumentViewer';

export function DocumentViewerScreen({ route }: ScreenProps<'DocumentViewer'>): ReactElement {
  const { t } = useTranslation();
  const back = useBackAction();
  const { documentId } = route.params;
  const query = useDocument(documentId);
  const clearNewMarks = useClearNewMarks();
  const listState = useListState(query, {
    isEmpty: query.data === null,
    loading: { leading: 'thumbnail', rowCount: 1 },
    empty: {
      icon: 'file-x',
      tone: 'neutral',
      title: t('documents.viewer.deleted.title'),
      message: t('documents.viewer.deleted.message'),
      action: { label: t('documents.viewer.deleted.goBack'), onPress: back.onPress },
    },
  });

  useEffect(() => clearNewMarks({ documentId }), [clearNewMarks, documentId]);

  if (query.data) return <DocumentViewer key={query.data.id} document={query.data} />;
  return (
    <Screen back={back}>
      <ListState {...listState} />
    </Screen>
  );
}
