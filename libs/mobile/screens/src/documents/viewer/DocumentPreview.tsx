import { usePlatform, useTranslation } from '@liasse/core';
import { useDocumentPreview } from '@liasse/features';
import { createThemedStyles, EmptyState, ListState, ProgressBar, Text, useTheme } from '@liasse/ui';
import type { ButtonAction } from '@liasse/ui';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useListState } from '../../shared/QueryState';
import { PreviewMessage } from './PreviewMessage';

interface DocumentPreviewProps {
  documentId: string;
  /** Offered when the phone cannot draw the file. */
  saveAction: ButtonAction;
}

export function DocumentPreview({ documentId, saveAction }: DocumentPreviewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { query, progress } = useDocumentPreview(documentId);
  const listState = useListState(query);

  if (query.data) return <PdfPages uri={query.data.uri} saveAction={saveAction} />;
  if (listState.status === 'error') {
    return (
      <PreviewMessage>
        <ListState {...listState} />
      </PreviewMessage>
    );
  }
  return (
    <View style={styles.canvas}>
      <View style={styles.blankPage}>
        <ProgressBar progress={progress} accessibilityLabel={t('common.loading')} />
        <Text variant="caption" color="textMuted" align="center" aria-hidden>
          {t('common.loading')}
        </Text>
      </View>
    </View>
  );
}

function PdfPages({ uri, saveAction }: { uri: string; saveAction: ButtonAction }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { PdfView } = usePlatform().views;
  const [position, setPosition] = useState<{ pageNumber: number; pageCount: number }>();
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <PreviewMessage>
        <EmptyState
          icon="file-x"
          tone="warning"
          title={t('documents.viewer.undrawable.title')}
          message={t('documents.viewer.undrawable.message')}
          action={saveAction}
        />
      </PreviewMessage>
    );
  }
  return (
    <View style={styles.canvas}>
      <PdfView
        uri={uri}
        backgroundColor={colors.fill}
        onPageChange={(pageNumber, pageCount) => setPosition({ pageNumber, pageCount })}
        onError={() => setHasFailed(true)}
      />
      {position && position.pageCount > 1 && (
        <View style={styles.pageIndicator}>
          <Text variant="badge" color="onBrand">
            {t('documents.viewer.page', position)}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  canvas: {
    flex: 1,
    overflow: 'hidden',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.fill,
  },
  blankPage: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    margin: spacing.md,
    paddingHorizontal: '15%',
    borderRadius: 4,
    backgroundColor: colors.surface,
  },
  pageIndicator: {
    position: 'absolute',
    bottom: spacing.md,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: 999,
    backgroundColor: colors.brand,
    pointerEvents: 'none',
  },
}));
