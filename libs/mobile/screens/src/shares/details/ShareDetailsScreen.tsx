import type { Share } from '@liasse/api-client';
import { useCurrentTime, useTranslation } from '@liasse/core';
import { getShareState, useShare } from '@liasse/features';
import { ActionRow, Button, Card, Screen, Section } from '@liasse/ui';
import { useState, type ReactElement } from 'react';
import { DocumentRow } from '../../documents/DocumentRow';
import { useAppNavigation, type ScreenProps } from '../../navigation/types';
import { ConnectionStrip } from '../../shared/ConnectionStrip';
import { useRequireOnline } from '../../shared/onlineOnly';
import { QueryState } from '../../shared/QueryState';
import { useBackAction } from '../../shared/useBackAction';
import { useRefresh } from '../../shared/useRefresh';
import { useDocumentsById } from '../useDocumentsById';
import { useShareLinkActions } from '../useShareLinkActions';
import { LinkCard } from './LinkCard';
import { RevokeSheet } from './RevokeSheet';
import { ShareHeader } from './ShareHeader';
import { TrackingSection } from './TrackingSection';

export function ShareDetailsScreen({
  route,
  navigation,
}: ScreenProps<'ShareDetails'>): ReactElement {
  const { shareId, creation } = route.params;
  const { t } = useTranslation();
  const currentTime = useCurrentTime();
  const query = useShare(shareId);
  const backAction = useBackAction();
  const doneAction = { label: t('common.done'), onPress: () => navigation.goBack() };
  const share = query.data;
  const isActive = Boolean(share && getShareState(share, currentTime) === 'active');

  return (
    <Screen
      {...(creation ? { cancel: doneAction } : { back: backAction })}
      barTitle={t('shares.details.title')}
      banner={<ConnectionStrip />}
      {...useRefresh(['shares'])}
      footer={share && share.docIds.length > 0 && <MainButton share={share} isActive={isActive} />}
    >
      <QueryState
        query={query}
        isEmpty={share === null}
        empty={{ icon: 'link-2-off', title: t('shares.details.notFoundTitle') }}
      >
        {(loadedShare) =>
          loadedShare && (
            <>
              <ShareHeader
                share={loadedShare}
                currentTime={currentTime}
                isNew={Boolean(creation) && isActive}
              />
              {isActive && <LinkCard share={loadedShare} code={creation?.code ?? null} />}
              <TrackingSection share={loadedShare} currentTime={currentTime} />
              <RevokeAction shareId={shareId} isActive={isActive} />
              <DocumentsSection documentIds={loadedShare.docIds} />
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}

function MainButton({ share, isActive }: { share: Share; isActive: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { openShareSheet, openSmsComposer } = useShareLinkActions();

  if (!isActive) {
    return (
      <Button
        icon="send"
        label={t('shares.details.shareAgain')}
        onPress={() => navigation.replace('ShareComposer', { documentIds: share.docIds })}
      />
    );
  }
  if (share.deliveryState === 'manual' && share.views === 0) {
    return (
      <Button
        icon="message-square"
        label={t('shares.details.openSms')}
        onPress={() => openSmsComposer(share)}
      />
    );
  }
  return (
    <Button
      icon="share"
      label={t('shares.details.shareLink')}
      onPress={() => openShareSheet(share)}
    />
  );
}

function DocumentsSection({ documentIds }: { documentIds: string[] }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const documentsById = useDocumentsById();
  const documents = documentIds.flatMap((id) => documentsById.get(id) ?? []);
  if (documents.length === 0) return null;

  return (
    <Section title={t('shares.details.documents')} count={documents.length}>
      <Card>
        {documents.map((document) => (
          <DocumentRow
            key={document.id}
            document={document}
            onPress={() => navigation.push('DocumentViewer', { documentId: document.id })}
          />
        ))}
      </Card>
    </Section>
  );
}

/** Stays mounted after the revocation, so that the sheet can close. */
function RevokeAction({ shareId, isActive }: { shareId: string; isActive: boolean }): ReactElement {
  const { t } = useTranslation();
  const requireOnline = useRequireOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      {isActive && (
        <Card>
          <ActionRow
            icon="link-2-off"
            label={t('shares.details.revoke')}
            destructive
            onPress={requireOnline(() => setIsSheetOpen(true))}
          />
        </Card>
      )}
      <RevokeSheet shareId={shareId} visible={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
