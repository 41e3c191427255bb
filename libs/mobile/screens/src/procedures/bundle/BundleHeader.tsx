import { Heading, PaperStack, Stack, Text, useAnnouncement } from '@liasse/ui';
import type { ReactElement } from 'react';

interface BundleHeaderProps {
  title: string;
  subtitle: string;
  coverUri?: string;
}

export function BundleHeader({ title, subtitle, coverUri }: BundleHeaderProps): ReactElement {
  useAnnouncement(title);
  return (
    <Stack align="center" gap="md">
      <PaperStack size="large" frontImageUri={coverUri} />
      <Stack gap="xs">
        <Heading level={1} variant="headline" align="center">
          {title}
        </Heading>
        <Text variant="small" color="textMuted" align="center">
          {subtitle}
        </Text>
      </Stack>
    </Stack>
  );
}
