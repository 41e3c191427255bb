import { useFormatters, useTranslation } from '@liasse/core';
import { getExceededScanLimit, getScanSizeBytes, MAX_SCAN_PAGE_COUNT } from '@liasse/features';
import type { ScanPage } from '@liasse/features';
import { Button, MAX_PINNED_FONT_SCALE, Notice, Text } from '@liasse/ui';
import type { ReactElement } from 'react';

interface ScanFooterProps {
  pages: ScanPage[];
  busy: boolean;
  onSubmit: () => void;
}

export function ScanFooter({ pages, busy, onSubmit }: ScanFooterProps): ReactElement {
  const { t } = useTranslation();
  const size = useFormatters().formatSize(getScanSizeBytes(pages));
  const exceededLimit = getExceededScanLimit(pages);
  const limitMessages = {
    size: t('intake.scan.tooLarge', { size }),
    page_count: t('intake.scan.tooManyPages', {
      limit: MAX_SCAN_PAGE_COUNT,
      count: pages.length - MAX_SCAN_PAGE_COUNT,
    }),
  };

  return (
    <>
      {exceededLimit ? (
        <Notice tone="error" message={limitMessages[exceededLimit]} />
      ) : (
        <Text
          variant="caption"
          color="textMuted"
          align="center"
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        >
          {t('intake.scan.summary', { count: pages.length, size })}
        </Text>
      )}
      <Button
        label={t('intake.scan.submit')}
        disabled={exceededLimit !== null}
        busy={busy}
        onPress={onSubmit}
      />
    </>
  );
}
