import { receiptWrite, updateAccountWrite } from '@liasse/features';
import type { Area } from '../navigation/types';
import { ActivityScreen } from './ActivityScreen';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { ExportScreen } from './export/ExportScreen';
import { SettingsBackground } from './SettingsBackground';
import { SettingsScreen } from './SettingsScreen';

export type SettingsParams = {
  Settings: undefined;
  Activity: undefined;
  ChangePassword: undefined;
  Export: undefined;
  DeleteAccount: undefined;
};

export const settingsArea: Area<SettingsParams> = {
  screens: {
    Settings: SettingsScreen,
    Activity: ActivityScreen,
    ChangePassword: ChangePasswordScreen,
    Export: ExportScreen,
    DeleteAccount: DeleteAccountScreen,
  },
  writes: [receiptWrite, updateAccountWrite],
  Background: SettingsBackground,
};
