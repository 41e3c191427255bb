import { useTranslation } from '@liasse/core';
import type { Action } from '@liasse/ui';
import { useAppNavigation } from '../navigation/types';

/** A screen's `back` prop. `label` names the previous screen where that is always the same. */
export function useBackAction(label?: string): Action & { accessibilityLabel: string } {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return {
    label: label ?? t('common.back'),
    accessibilityLabel: t('common.back'),
    onPress: () => {
      // The second tap of a double tap lands on a screen that is already leaving.
      if (navigation.isFocused()) navigation.goBack();
    },
  };
}
