import { useTranslation } from '@liasse/core';
import type { BatchSummary } from '@liasse/features';
import {
  createThemedStyles,
  Heading,
  IconTile,
  ProgressRing,
  Text,
  useAnnouncement,
  type IconName,
  type Tone,
} from '@liasse/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';

const SYMBOL_SIZE = 72;

const TILES = {
  waiting: { icon: 'cloud-upload', tone: 'warning' },
  saved: { icon: 'shield-check', tone: 'success' },
  duplicate: { icon: 'file-check', tone: 'primary' },
  partial: { icon: 'triangle-alert', tone: 'warning' },
  failed: { icon: 'circle-alert', tone: 'error' },
} satisfies Record<Exclude<BatchSummary['status'], 'sending'>, { icon: IconName; tone: Tone }>;

export function BatchHeader({ summary }: { summary: BatchSummary }): ReactElement {
  const { status, confirmedCount, totalCount, progress } = summary;
  const { t } = useTranslation();
  const styles = useStyles();
  const title = t(`intake.progress.${status}Title`, { confirmedCount, totalCount });
  useAnnouncement(title);

  return (
    <View style={styles.header}>
      <View style={styles.symbol}>
        {status === 'sending' ? (
          <ProgressRing
            size={SYMBOL_SIZE}
            progress={progress}
            label={`${confirmedCount}/${totalCount}`}
            accessibilityLabel={t('intake.progress.overall')}
          />
        ) : (
          <IconTile {...TILES[status]} size={SYMBOL_SIZE} />
        )}
      </View>
      <Heading align="center">{title}</Heading>
      <Text variant="small" color="textMuted" align="center">
        {t(`intake.progress.${status}Message`, { count: confirmedCount })}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xl },
  symbol: { paddingBottom: spacing.md },
}));
