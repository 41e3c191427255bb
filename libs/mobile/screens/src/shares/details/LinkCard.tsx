import type { Share } from '@liasse/api-client';
import { usePlatform, useTranslation } from '@liasse/core';
import { Card, ListRow, Notice, RowIconButton, showFlashMessage, Text } from '@liasse/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

export function LinkCard({ share, code }: { share: Share; code: string | null }): ReactElement {
  const { t } = useTranslation();
  const { clipboard } = usePlatform();

  function renderCopyButton(text: string, label: string, message: string): ReactElement {
    function copyText(): void {
      clipboard.copyText(text);
      showFlashMessage({ message, tone: 'success' });
    }
    return <RowIconButton icon="copy" color="primary" label={label} onPress={copyText} />;
  }

  return (
    <>
      {share.deliveryState === 'failed' && (
        <Notice tone="error" message={t('shares.details.deliveryFailed')} />
      )}
      <Card>
        <ListRow
          icon="link"
          title={t('shares.details.link')}
          trailingAction={renderCopyButton(
            share.url,
            t('shares.details.copyLink'),
            t('shares.details.linkCopied'),
          )}
        >
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {share.url}
          </Text>
        </ListRow>
        {code !== null && (
          <ListRow
            icon="lock"
            title={t('shares.composer.code')}
            trailingAction={renderCopyButton(
              code,
              t('shares.details.copyCode'),
              t('shares.details.codeCopied'),
            )}
            footer={<Notice plain icon="info" message={t('shares.details.codeNotice')} />}
          >
            <Text variant="title" style={styles.code}>
              {code}
            </Text>
          </ListRow>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 4 } });
