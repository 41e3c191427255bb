import { usePlatform } from '@liasse/core';
import { useAnnounceNewDocuments, useInfoEntries } from '@liasse/features';
import { closeAllSheets } from '@liasse/ui';
import { useEffect } from 'react';
import { useAppNavigation } from '../navigation/types';

/** The button of the new-documents e-mail. */
const DOCUMENTS_LINK = 'liasse://documents';

export function OrganizationsBackground(): null {
  const { links } = usePlatform();
  const navigation = useAppNavigation();
  useAnnounceNewDocuments();
  // Keeps the entries cached, so that a sheet that was never opened has them offline.
  useInfoEntries();

  useEffect(
    () =>
      links.subscribe((url) => {
        if (!url.startsWith(DOCUMENTS_LINK)) return;
        closeAllSheets();
        navigation.navigate('Tabs', { screen: 'Documents' }, { pop: true });
      }),
    [links, navigation],
  );
  return null;
}
