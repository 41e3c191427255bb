import type { Procedure } from '@liasse/api-client';
import { useTranslation } from '@liasse/core';
import { useBuildBundle, useEditProcedure, useUpgrade } from '@liasse/features';
import type { BundleFailure, BundleRemedy } from '@liasse/features';
import { EmptyState, Notice, useAnnouncement, type ButtonAction } from '@liasse/ui';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/types';
import { ErrorNotice } from '../../shared/ErrorNotice';
import { useRequireOnline } from '../../shared/onlineOnly';

interface BundleFailureViewProps {
  procedure: Procedure;
  failure: BundleFailure;
}

export function BundleFailureView({ procedure, failure }: BundleFailureViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requireOnline = useRequireOnline();
  const editProcedure = useEditProcedure();
  const { showUpgrade } = useUpgrade();
  const build = useBuildBundle(procedure.id);
  useAnnouncement(failure.title);

  function applyRemedy(remedy: BundleRemedy): void {
    const options = procedure.bundleOptions;
    switch (remedy.type) {
      case 'build':
        return requireOnline(() =>
          build.mutate({ ...options, maxSizeBytes: remedy.maxSizeBytes }),
        )();
      case 'upgrade':
        return showUpgrade({ limit: 'storage', onUpgraded: () => build.mutate(options) });
      case 'openDocument':
        return navigation.navigate('DocumentViewer', { documentId: remedy.documentId });
      case 'removeExtra': {
        const extraDocIds = procedure.extraDocIds.filter((id) => id !== remedy.documentId);
        editProcedure(procedure, { type: 'update', changes: { extraDocIds } });
        return navigation.goBack();
      }
      case 'openChecklist':
        return navigation.goBack();
    }
  }

  const [action, secondaryAction] = failure.remedies.map((remedy): ButtonAction => ({
    label: remedy.label,
    busy: remedy.type === 'build' && build.isPending,
    onPress: () => applyRemedy(remedy),
  }));

  return (
    <>
      <EmptyState
        icon="file-x"
        tone="warning"
        title={failure.title}
        message={failure.message}
        action={action}
        secondaryAction={secondaryAction}
      />
      <ErrorNotice error={build.error} />
      {procedure.bundle && (
        <Notice
          message={t('procedures.failure.earlierKept')}
          action={{
            label: t('procedures.bundle.openOutdated'),
            onPress: () => navigation.setParams({ followsJob: false }),
          }}
        />
      )}
    </>
  );
}
