import type { Document } from '@liasse/api-client';
import { useTranslation } from '@liasse/core';
import { listFolders } from '@liasse/features';
import { ChipRow, createThemedStyles, IconTile, Section, Text, Touchable } from '@liasse/ui';
import { useIsFirstFrame } from '@liasse/ui';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

/** Enough to fill a phone's width. */
const FIRST_FRAME_TILE_COUNT = 4;

interface FolderTilesProps {
  documents: Document[];
  onPress: (folder: string) => void;
}

export function FolderTiles({ documents, onPress }: FolderTilesProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const folders = useMemo(() => listFolders(documents), [documents]);
  const mountedFolders = useIsFirstFrame() ? folders.slice(0, FIRST_FRAME_TILE_COUNT) : folders;

  if (folders.length === 0) return null;
  return (
    <Section title={t('documents.folders')} count={folders.length}>
      <ChipRow>
        {mountedFolders.map(({ name, documentCount }) => (
          <Touchable key={name} onPress={() => onPress(name)} style={styles.tile}>
            <IconTile icon="folder" tone="primary" />
            <View style={styles.text}>
              <Text variant="control" numberOfLines={1}>
                {name}
              </Text>
              <Text variant="caption" color="textMuted">
                {t('documents.documentCount', { count: documentCount })}
              </Text>
            </View>
          </Touchable>
        ))}
      </ChipRow>
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    maxWidth: 280,
    padding: 10,
    paddingRight: spacing.lg,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  text: { flexShrink: 1 },
}));
