import { useDocument } from '@liasse/features';
import { Screen } from '@liasse/ui';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/types';
import { useBackAction } from '../../shared/useBackAction';

export function DocumentViewerScreen({ route }: ScreenProps<'DocumentViewer'>): ReactElement {
  const { data: document } = useDocument(route.params.documentId);
  return <Screen back={useBackAction()} title={document?.title} />;
}
