import type { Procedure } from '@liasse/api-client';
import { useIsOnline, useTranslation } from '@liasse/core';
import { describeBuildBlocker, isBuildingBundle, useEditProcedure } from '@liasse/features';
import { Button, MAX_PINNED_FONT_SCALE, Text } from '@liasse/ui';
import { useState, type ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/types';
import { OnlineButton } from '../../shared/onlineOnly';
import { BundleOptionsSheet } from '../bundle/BundleOptionsSheet';

export function ChecklistFooter({ procedure }: { procedure: Procedure }): ReactElement {
  const navigation = useAppNavigation();
  const [isOptionsVisible, setIsOptionsVisible] = useState(false);
  const openBundle = (followsJob: boolean): void =>
    navigation.navigate('Bundle', { procedureId: procedure.id, followsJob });

  return (
    <>
      <FooterActions
        procedure={procedure}
        onBuild={() => setIsOptionsVisible(true)}
        onOpenBundle={openBundle}
      />
      <BundleOptionsSheet
        procedure={procedure}
        visible={isOptionsVisible}
        onClose={() => setIsOptionsVisible(false)}
        onRequested={() => openBundle(true)}
      />
    </>
  );
}

interface FooterActionsProps {
  procedure: Procedure;
  onBuild: () => void;
  onOpenBundle: (followsJob: boolean) => void;
}

function FooterActions({ procedure, onBuild, onOpenBundle }: FooterActionsProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const editProcedure = useEditProcedure();
  const blocker = describeBuildBlocker(procedure, t);
  const openButton = (
    <Button
      icon="file-check"
      label={t('procedures.bundle.open')}
      onPress={() => onOpenBundle(false)}
    />
  );

  if (procedure.state === 'closed') {
    return (
      <>
        {procedure.bundle && openButton}
        <Button
          variant="secondary"
          icon="undo-2"
          label={t('procedures.checklist.reopen')}
          onPress={() => editProcedure(procedure, { type: 'update', changes: { isClosed: false } })}
        />
      </>
    );
  }
  if (isBuildingBundle(procedure)) {
    const label = t('procedures.bundle.seeProgress');
    return <Button icon="hourglass" label={label} onPress={() => onOpenBundle(true)} />;
  }
  if (procedure.state === 'bundled') return openButton;
  return (
    <>
      {blocker && isOnline && (
        <Text
          variant="caption"
          color="textMuted"
          align="center"
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        >
          {blocker}
        </Text>
      )}
      <OnlineButton
        icon="layers"
        label={t(procedure.bundle ? 'procedures.bundle.rebuild' : 'procedures.bundle.build')}
        disabled={blocker !== null}
        onPress={onBuild}
      />
    </>
  );
}
