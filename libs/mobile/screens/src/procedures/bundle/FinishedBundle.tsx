import type { BuiltBundle, Procedure } from '@liasse/api-client';
import {
  describeBundle,
  getOriginalFile,
  getProcedureTitle,
  listSeparateFiles,
  useThumbnailUri,
  useWordingContext,
} from '@liasse/features';
import { Button, Card, ListRow, MenuSheet, Notice, Screen, Spinner } from '@liasse/ui';
import type { Action } from '@liasse/ui';
import { useState, type ReactElement } from 'react';
import { useSaveCopies } from '../../documents/useSaveCopies';
import { useAppNavigation } from '../../navigation/types';
import { ConnectionStrip } from '../../shared/ConnectionStrip';
import { OnlineButton, useRequireOnline } from '../../shared/onlineOnly';
import { BundleHeader } from './BundleHeader';
import { BundleOptionsSheet } from './BundleOptionsSheet';

interface FinishedBundleProps {
  procedure: Procedure;
  bundle: BuiltBundle;
  back: Action;
  onRebuildRequested: () => void;
}

export function FinishedBundle(props: FinishedBundleProps): ReactElement {
  const { procedure, bundle, back, onRebuildRequested } = props;
  const context = useWordingContext();
  const { t } = context;
  const navigation = useAppNavigation();
  const requireOnline = useRequireOnline();
  const coverUri = useThumbnailUri(bundle.document);
  const bundleCopy = useSaveCopies();
  const separateCopies = useSaveCopies();
  const [openSheet, setOpenSheet] = useState<'menu' | 'options'>();
  const documentId = bundle.document.id;
  const isOutdated = procedure.isBundleOutdated && procedure.state !== 'closed';
  const separateFiles = listSeparateFiles(procedure, t);
  const spinner = <Spinner label={t('procedures.bundle.saving')} />;

  const closeSheet = (): void => setOpenSheet(undefined);
  const openOptions = (): void => setOpenSheet('options');
  const shareBundle = (): void =>
    navigation.navigate('ShareComposer', { documentIds: [documentId] });

  function renderFooter(): ReactElement {
    if (!isOutdated) {
      return (
        <OnlineButton icon="send" label={t('procedures.bundle.share')} onPress={shareBundle} />
      );
    }
    return procedure.canBuildBundle ? (
      <OnlineButton icon="layers" label={t('procedures.bundle.rebuild')} onPress={openOptions} />
    ) : (
      <Button label={t('procedures.bundle.seeMissing')} onPress={back.onPress} />
    );
  }

  return (
    <Screen
      back={back}
      menu={{ label: t('procedures.checklist.more'), onPress: () => setOpenSheet('menu') }}
      banner={<ConnectionStrip />}
      footer={renderFooter()}
    >
      <BundleHeader
        title={t(isOutdated ? 'procedures.bundle.outdated' : 'procedures.bundle.ready')}
        subtitle={describeBundle(bundle, context)}
        coverUri={coverUri}
      />
      {isOutdated && (
        <Notice tone="warning" icon="history" message={t('procedures.bundle.outdatedHint')} />
      )}
      <Card>
        <ListRow
          icon="eye"
          title={t('procedures.bundle.preview')}
          chevron
          onPress={() => navigation.navigate('DocumentViewer', { documentId })}
        />
        <ListRow
          icon="download"
          title={t('procedures.bundle.save')}
          statusIcon={bundleCopy.isSaving && spinner}
          chevron={!bundleCopy.isSaving}
          disabled={bundleCopy.isSaving}
          onPress={() => bundleCopy.saveCopies([getOriginalFile(bundle.document)])}
        />
        {separateFiles.length > 0 && (
          <ListRow
            icon="files"
            title={t('procedures.bundle.saveSeparately')}
            subtitle={t('procedures.bundle.saveSeparatelyHint')}
            statusIcon={separateCopies.isSaving && spinner}
            chevron={!separateCopies.isSaving}
            disabled={separateCopies.isSaving}
            onPress={() => separateCopies.saveCopies(separateFiles)}
          />
        )}
        <ValidityRow bundle={bundle} />
      </Card>
      <MenuSheet
        visible={openSheet === 'menu'}
        onClose={closeSheet}
        closeLabel={t('common.close')}
        title={getProcedureTitle(procedure, t)}
        items={[
          {
            icon: 'send',
            label: t('procedures.bundle.share'),
            onPress: requireOnline(shareBundle),
          },
          procedure.canBuildBundle && {
            icon: 'layers',
            label: t('procedures.bundle.changeOptions'),
            onPress: requireOnline(openOptions),
          },
        ]}
      />
      <BundleOptionsSheet
        procedure={procedure}
        visible={openSheet === 'options'}
        onClose={closeSheet}
        onRequested={onRebuildRequested}
      />
    </Screen>
  );
}

function ValidityRow({ bundle }: { bundle: BuiltBundle }): ReactElement | null {
  const { t, today, formatDate } = useWordingContext();
  const { validUntil, limitingRequirementCode } = bundle;
  if (!validUntil) return null;
  const key = validUntil < today ? 'wasGoodUntil' : 'goodUntil';
  return (
    <ListRow
      icon="calendar-clock"
      title={t(`procedures.bundle.${key}`, { date: formatDate(validUntil, 'long') })}
      subtitle={limitingRequirementCode && t(`procedures.bundle.limits.${limitingRequirementCode}`)}
    />
  );
}
