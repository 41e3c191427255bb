import type { Share } from '@liasse/api-client';
import { usePlatform, useTranslation } from '@liasse/core';
import { showFlashMessage } from '@liasse/ui';

interface ShareLinkActions {
  openShareSheet: (share: Share) => void;
  openSmsComposer: (share: Share) => void;
}

/** Hands a share's link to another app. The message never holds the code. */
export function useShareLinkActions(): ShareLinkActions {
  const { t } = useTranslation();
  const { links, shareSheet } = usePlatform();

  function showFailure(): void {
    showFlashMessage({ message: t('shares.details.appFailed'), tone: 'error' });
  }

  return {
    openShareSheet: ({ url }) => {
      shareSheet.shareText(t('shares.linkMessage', { url })).catch(showFailure);
    },
    openSmsComposer: ({ url, recipient }) => {
      links.composeSms(recipient ?? '', t('shares.linkMessage', { url })).catch(showFailure);
    },
  };
}
