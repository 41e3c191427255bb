import { spacing } from '@liasse/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ButtonAction } from '../buttons/action';
import { Button } from '../buttons/Button';
import type { IconName } from '../icons/glyphs';
import { IconTile } from '../icons/IconTile';
import { Card } from '../layout/Card';
import { Heading } from '../text/Heading';
import { Text } from '../text/Text';
import { useIsLargeText } from '../theme/theme';
import type { Tone } from '../theme/tones';

export interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile. */
  illustration?: ReactNode;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
  /** Drawn in a card among other content, as on Home. */
  card?: boolean;
}

export function EmptyState({
  title,
  message,
  icon,
  tone = 'primary',
  illustration,
  action,
  secondaryAction,
  card = false,
}: EmptyStateProps): ReactElement {
  const isLargeText = useIsLargeText();
  const content = (
    <View
      style={[
        styles.content,
        card ? styles.inCard : styles.standalone,
        isLargeText && !card && styles.largeText,
      ]}
    >
      <View style={styles.picture}>
        {illustration ?? (icon && <IconTile icon={icon} tone={tone} size={64} />)}
      </View>
      <View style={styles.text}>
        <Heading align="center">{title}</Heading>
        {message ? (
          <Text variant="small" color="textMuted" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} style={!card && styles.standaloneButton} />}
      {secondaryAction && <Button variant="text" {...secondaryAction} />}
    </View>
  );
  return card ? <Card>{content}</Card> : content;
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  inCard: { padding: 20, paddingTop: spacing.lg },
  standalone: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: 48,
  },
  largeText: { paddingHorizontal: 0, paddingVertical: spacing.lg },
  picture: { alignItems: 'center' },
  text: { gap: spacing.xs, paddingVertical: 2 },
  standaloneButton: {
    alignSelf: 'center',
    minWidth: 200,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.xl,
  },
});
