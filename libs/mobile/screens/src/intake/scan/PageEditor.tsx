import { useTranslation } from '@liasse/core';
import type { ScanAction, ScanDraft, ScanPage } from '@liasse/features';
import {
  Card,
  createThemedStyles,
  hideFlashMessage,
  IconButton,
  showFlashMessage,
  useAnnouncement,
} from '@liasse/ui';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Toolbar } from '../../documents/Toolbar';
import { PageImage } from './PageImage';
import { PageStrip } from './PageStrip';

const PREVIEW_HEIGHT_RATIO = 0.31;

interface PageEditorProps {
  draft: ScanDraft;
  selectedPage: ScanPage;
  dispatch: (action: ScanAction) => void;
  onAddPages: () => void;
}

export function PageEditor(props: PageEditorProps): ReactElement {
  const { draft, selectedPage, dispatch, onAddPages } = props;
  const { pages, selectedIndex } = draft;
  const { t } = useTranslation();
  const styles = useStyles();
  const previewHeight = Math.round(useWindowDimensions().height * PREVIEW_HEIGHT_RATIO);
  const [previewWidth, setPreviewWidth] = useState(0);
  const number = selectedIndex + 1;
  const position = t('intake.scan.pagePosition', { number, total: pages.length });
  const previewLabel = selectedPage.rotation
    ? t('intake.scan.rotatedPage', { page: position, degrees: selectedPage.rotation })
    : position;
  useAnnouncement(previewLabel);

  function removePage(): void {
    dispatch({ type: 'remove' });
    showFlashMessage({
      message: t('intake.scan.removed', { number }),
      icon: 'trash',
      action: {
        label: t('common.undo'),
        onPress: () => {
          hideFlashMessage();
          dispatch({ type: 'restore', page: selectedPage, index: selectedIndex });
        },
      },
    });
  }

  return (
    <>
      <Card>
        <View style={styles.preview}>
          <View
            accessible
            role="img"
            aria-label={previewLabel}
            onLayout={({ nativeEvent }) => setPreviewWidth(nativeEvent.layout.width)}
          >
            <PageImage page={selectedPage} width={previewWidth} height={previewHeight} />
          </View>
        </View>
      </Card>
      <Toolbar
        actions={[
          {
            icon: 'rotate-cw',
            label: t('intake.scan.rotate'),
            onPress: () => dispatch({ type: 'rotate' }),
          },
          {
            icon: 'arrow-left',
            label: t('intake.scan.moveEarlier'),
            accessibilityLabel: t('intake.scan.moveEarlierLabel'),
            disabled: selectedIndex === 0,
            onPress: () => dispatch({ type: 'move', offset: -1 }),
          },
          {
            icon: 'arrow-right',
            label: t('intake.scan.moveLater'),
            accessibilityLabel: t('intake.scan.moveLaterLabel'),
            disabled: number === pages.length,
            onPress: () => dispatch({ type: 'move', offset: 1 }),
          },
          { icon: 'trash', label: t('intake.scan.remove'), destructive: true, onPress: removePage },
        ]}
      />
      <View style={styles.strip}>
        <PageStrip {...draft} onSelect={(index) => dispatch({ type: 'select', index })} />
        <IconButton
          icon="plus"
          color="primary"
          label={t('intake.scan.addPages')}
          onPress={onAddPages}
          style={styles.addButton}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  preview: { padding: spacing.md, backgroundColor: colors.divider },
  strip: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  addButton: { width: 52, height: 66, borderRadius: 8, backgroundColor: colors.primaryContainer },
}));
