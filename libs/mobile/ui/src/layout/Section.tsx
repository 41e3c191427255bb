import { spacing } from '@liasse/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Action } from '../buttons/action';
import { Touchable } from '../buttons/Touchable';
import { Heading } from '../text/Heading';
import { Text } from '../text/Text';
import { toneColors, type Tone } from '../theme/tones';

export interface SectionHeaderProps {
  title: string;
  count?: number;
  tone?: Tone;
  action?: Action;
}

export function SectionHeader({
  title,
  count,
  tone = 'neutral',
  action,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Heading variant="label" color={toneColors[tone].foreground} style={styles.title}>
        {count === undefined ? title : `${title} · ${count}`}
      </Heading>
      {action && (
        <Touchable onPress={() => action.onPress()} hitSlop={spacing.sm} style={styles.action}>
          <Text variant="caption" weight="semibold" color="primary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

export interface SectionProps extends SectionHeaderProps {
  children: ReactNode;
}

export function Section({ children, ...headerProps }: SectionProps): ReactElement {
  return (
    <View>
      <SectionHeader {...headerProps} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1, paddingVertical: spacing.sm },
  action: { minHeight: 32, justifyContent: 'center' },
  content: { gap: spacing.sm },
});
