import { usePlatform, useTranslation } from '@liasse/core';
import { createThemedStyles, Stack, Text, Touchable } from '@liasse/ui';
import type { ReactElement } from 'react';

const PAGE_NAMES = ['terms', 'privacy'] as const;

export function LegalLinks(): ReactElement {
  const { t } = useTranslation();
  const { legalUrls, links } = usePlatform();
  const styles = useStyles();

  return (
    <Stack direction="row" justify="center" gap="none" wrap>
      {PAGE_NAMES.map((name) => (
        <Touchable
          key={name}
          role="link"
          onPress={() => void links.openUrl(legalUrls[name])}
          style={styles.link}
        >
          <Text variant="caption" weight="medium" color="primary" align="center">
            {t(`common.legal.${name}`)}
          </Text>
        </Touchable>
      ))}
    </Stack>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  link: { flexShrink: 1, minHeight: 44, justifyContent: 'center', padding: spacing.sm },
}));
