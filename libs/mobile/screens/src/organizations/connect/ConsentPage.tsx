import type { ConsentRequest, ConsentResponse } from '@liasse/api-client';
import { usePlatform, useTranslation } from '@liasse/core';
import { parseAppLink, parseConsentRedirect, parsePageOrigin } from '@liasse/features';
import { createThemedStyles, Divider, EmptyState, Icon, Spinner, Text } from '@liasse/ui';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppLinkSheet } from './AppLinkSheet';

interface ConsentPageProps {
  request: ConsentRequest;
  onResponse: (response: ConsentResponse) => void;
}

/** The organization's own pages, under the host name that they come from. */
export function ConsentPage({ request, onResponse }: ConsentPageProps): ReactElement {
  const { t } = useTranslation();
  const { WebView } = usePlatform().views;
  const initialPage = { url: request.authorizationUrl, isLoading: true };
  const [page, setPage] = useState(initialPage);
  const [hasFailed, setHasFailed] = useState(false);
  const [appLink, setAppLink] = useState<string | null>(null);

  function handleNavigationRequest(url: string): boolean {
    const response = parseConsentRedirect(url, request);
    if (response) {
      onResponse(response);
      return false;
    }
    if (parsePageOrigin(url)) {
      setPage({ url, isLoading: true });
      return true;
    }
    // A blocked navigation, which can be the end of a redirect, reports no load.
    setPage((currentPage) => ({ ...currentPage, isLoading: false }));
    setAppLink((currentLink) => currentLink ?? parseAppLink(url));
    return false;
  }

  function reloadPage(): void {
    setPage(initialPage);
    setHasFailed(false);
  }

  if (hasFailed) {
    return (
      <EmptyState
        icon="globe"
        tone="warning"
        title={t('organizations.consent.pageFailedTitle')}
        message={t('organizations.consent.pageFailedMessage')}
        action={{ label: t('common.retry'), onPress: reloadPage }}
      />
    );
  }
  return (
    <>
      <AddressBar {...page} />
      <Divider />
      <WebView
        url={request.authorizationUrl}
        onNavigationRequest={handleNavigationRequest}
        onLoad={(url) => setPage({ url, isLoading: false })}
        onError={() => setHasFailed(true)}
      />
      <AppLinkSheet
        url={appLink}
        host={parsePageOrigin(page.url)?.host ?? ''}
        onClose={() => setAppLink(null)}
      />
    </>
  );
}

function AddressBar({ url, isLoading }: { url: string; isLoading: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { host, isSecure } = parsePageOrigin(url) ?? { host: '', isSecure: false };

  return (
    <View style={styles.bar}>
      {isLoading ? (
        <Spinner label={t('common.loading')} />
      ) : (
        <Icon
          name={isSecure ? 'lock' : 'lock-open'}
          size={16}
          color={isSecure ? 'success' : 'warning'}
          label={t(`organizations.consent.${isSecure ? 'secure' : 'insecure'}`)}
        />
      )}
      {/* Never truncated: the end of a host name is what identifies its owner. */}
      <Text variant="control" style={styles.host}>
        {host}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, heights, radius, spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: heights.compact,
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.fill,
  },
  host: { flexShrink: 1 },
}));
