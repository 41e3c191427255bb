import { useAccountLanguageSync, usePendingPurchaseRecovery } from '@liasse/features';
import type { ReactElement } from 'react';
import { UpgradeSheet } from './upgrade/UpgradeSheet';

export function SettingsBackground(): ReactElement {
  useAccountLanguageSync();
  usePendingPurchaseRecovery();
  return <UpgradeSheet />;
}
