import { usePlatform, useTranslation } from '@liasse/core';
import { ConfirmSheet } from '@liasse/ui';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

interface AppLinkSheetProps {
  /** The sheet is open while it is set. */
  url: string | null;
  /** Of the page that requested `url`. */
  host: string;
  onClose: () => void;
}

/** A page never opens another app without the user's confirmation. */
export function AppLinkSheet({ url, host, onClose }: AppLinkSheetProps): ReactElement {
  const { t } = useTranslation();
  const { links } = usePlatform();
  const openApp = useMutation({
    mutationFn: (link: string) => links.openUrl(link),
    onSuccess: onClose,
  });

  function closeSheet(): void {
    openApp.reset();
    onClose();
  }

  return (
    <ConfirmSheet
      visible={url !== null}
      onClose={closeSheet}
      destructive={false}
      title={t('organizations.consent.appTitle')}
      message={t('organizations.consent.appMessage', { host })}
      error={openApp.isError ? t('organizations.consent.appMissing') : undefined}
      confirm={{
        label: t('organizations.consent.openApp'),
        busy: openApp.isPending,
        onPress: () => url && openApp.mutate(url),
      }}
      cancelLabel={t('organizations.consent.stay')}
      closeLabel={t('common.close')}
    />
  );
}
