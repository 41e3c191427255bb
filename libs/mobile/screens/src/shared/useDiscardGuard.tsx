import { useTranslation } from '@liasse/core';
import { ConfirmSheet } from '@liasse/ui';
import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useAppNavigation } from '../navigation/types';

interface DiscardGuard {
  /** Render it in the screen. */
  discardSheet: ReactElement;
  /** Call it after a save, before navigating away. */
  allowLeaving: () => void;
}

/** Asks before a screen with unsaved input is closed by a button, a swipe or Android's back. */
export function useDiscardGuard(
  isDirty: boolean,
  options?: { title: string; message: string; cancelLabel?: string; onDiscard?: () => void },
): DiscardGuard {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeavingAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function discardChanges(): void {
    setBlockedAction(undefined);
    if (!blockedAction) return;
    options?.onDiscard?.();
    navigation.dispatch(blockedAction);
  }

  return {
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
    discardSheet: (
      <ConfirmSheet
        visible={blockedAction !== undefined}
        onClose={() => setBlockedAction(undefined)}
        title={options?.title ?? t('common.form.discardTitle')}
        message={options?.message ?? t('common.form.discardMessage')}
        confirm={{ label: t('common.discard'), onPress: discardChanges }}
        cancelLabel={options?.cancelLabel ?? t('common.form.keepEditing')}
        closeLabel={t('common.close')}
      />
    ),
  };
}
